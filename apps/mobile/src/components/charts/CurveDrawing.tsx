import type { ProjectionPoint } from '@pfa/core/contracts/projection';
import { memo, useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Stop } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { useTheme } from '../../contexts/ThemeContext';
import { CURVE_HEIGHT, layOutCurve } from './curveLayout';

const BLEED = 2;
const TOP_DOWN = { gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0, y1: 0, y2: CURVE_HEIGHT } as const;

/** Solid up to today, dashed after it, and red wherever it is below zero. The only solid guide is zero. */
export const CurveDrawing = memo(function CurveDrawing({
  points,
  width,
}: {
  points: ProjectionPoint[];
  width: number;
}) {
  const { colors } = useTheme();
  const id = useId().replace(/\W/g, '');
  const { low, high, base, guides, padding, lastIndex, todayIndex, xOf, yOf } = layOutCurve(points, width);
  const data = points.map(({ cents }, x) => ({ x, y: cents, y0: base }));
  const below = colors[low < 0 ? 'negative' : 'brand'].bright;
  const above = high < 0 ? below : colors.brand.bright;
  const baseOffset = yOf(base) / CURVE_HEIGHT;

  // Victory clips at the ends of its domain, which would halve a line that runs along a guide.
  const bleedCents = (BLEED * (high - low)) / (yOf(low) - yOf(high));
  const plot = {
    standalone: false,
    width,
    height: CURVE_HEIGHT,
    padding: { ...padding, top: padding.top - BLEED, bottom: padding.bottom - BLEED },
    domain: {
      x: [0, lastIndex] as [number, number],
      y: [low - bleedCents, high + bleedCents] as [number, number],
    },
    interpolation: 'monotoneX',
  } as const;
  const line = { stroke: `url(#${id}line)`, strokeWidth: 2.5, strokeLinecap: 'round' } as const;
  const guide = (cents: number) => ({ x1: 0, x2: width, y1: yOf(cents), y2: yOf(cents) });

  return (
    <Svg width={width} height={CURVE_HEIGHT}>
      <Defs>
        <LinearGradient id={`${id}line`} {...TOP_DOWN}>
          <Stop offset={baseOffset} stopColor={above} />
          <Stop offset={baseOffset} stopColor={below} />
        </LinearGradient>
        <LinearGradient id={`${id}fill`} {...TOP_DOWN}>
          <Stop offset={0} stopColor={above} stopOpacity={0.3} />
          <Stop offset={baseOffset} stopColor={above} stopOpacity={0.03} />
          <Stop offset={baseOffset} stopColor={below} stopOpacity={0.08} />
          <Stop offset={1} stopColor={below} stopOpacity={0.3} />
        </LinearGradient>
      </Defs>
      {guides.map((cents) => (
        <Line key={cents} {...guide(cents)} stroke={colors.border} strokeDasharray="3 4" />
      ))}
      {base === 0 && <Line {...guide(0)} stroke={colors.fieldBorder} />}
      <VictoryArea {...plot} data={data} style={{ data: { fill: `url(#${id}fill)`, stroke: 'none' } }} />
      {todayIndex > 0 && (
        <VictoryLine {...plot} data={data.slice(0, todayIndex + 1)} style={{ data: line }} />
      )}
      {todayIndex < lastIndex && (
        <VictoryLine
          {...plot}
          data={data.slice(todayIndex)}
          style={{ data: { ...line, strokeDasharray: '4 6' } }}
        />
      )}
      {[...new Set([todayIndex, lastIndex])].map((index) => {
        const cents = points[index]?.cents ?? 0;
        const color = cents < 0 ? below : above;
        const fill = index === todayIndex ? color : colors.card;
        return (
          <Circle
            key={index}
            cx={xOf(index)}
            cy={yOf(cents)}
            r={4}
            fill={fill}
            stroke={color}
            strokeWidth={2.5}
          />
        );
      })}
    </Svg>
  );
});
