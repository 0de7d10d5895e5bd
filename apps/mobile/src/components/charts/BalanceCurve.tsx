import { formatDay, type Day } from '@pfa/core/calendar';
import type { ProjectionPoint } from '@pfa/core/contracts/projection';
import { formatMoney, type Cents } from '@pfa/core/money';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { AppText, Column, Row } from '../common';
import { CurveDrawing } from './CurveDrawing';
import { CURVE_HEIGHT, layOutCurve, type CurveLayout } from './curveLayout';
import { describeCurve } from './curveSummary';
import { DayReadout } from './DayReadout';

const DOT_SIZE = 14;
const GLIDE = { duration: 120 };
const LABEL_WIDTH = 48;

function Cursor({ x, y }: { x: number; y: number }) {
  const styles = useStyles();
  const across = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(x, GLIDE) }] }), [x]);
  const down = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(y, GLIDE) }] }), [y]);
  return (
    <Animated.View style={[styles.cursor, across]}>
      <Animated.View style={[styles.dot, down]} />
    </Animated.View>
  );
}

const Tick = (props: Parameters<typeof AppText>[0]) => (
  <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2} {...props} />
);

function AmountTicks({ layout: { low, base, guides, yOf } }: { layout: CurveLayout }) {
  const styles = useStyles();
  // Labels sit above their line, but the lowest sits below it, clear of the curve.
  const topOf = (cents: Cents) => yOf(cents) + (cents === low ? 3 : -19);
  const isClearOfZero = (cents: Cents) => Math.abs(topOf(cents) - topOf(0)) > space.md;
  const ticks = base === 0 ? [0, ...guides.filter(isClearOfZero)] : guides;
  return ticks.map((cents) => (
    <Tick key={cents} style={[styles.tick, { top: topOf(cents) }]}>
      {formatMoney(cents).replace(/,00$/, '')}
    </Tick>
  ));
}

function DayTicks({ points, layout, today }: { points: ProjectionPoint[]; layout: CurveLayout; today: Day }) {
  const styles = useStyles();
  const { xOf, todayIndex, lastIndex } = layout;
  const tick = (index: number) => {
    const day = points[index]?.day ?? today;
    return day === today ? 'hoje' : formatDay(day, day);
  };
  const isClear = (index: number) => Math.abs(xOf(index) - xOf(todayIndex)) > LABEL_WIDTH + space.sm;
  const left = Math.min(
    Math.max(xOf(todayIndex) - LABEL_WIDTH / 2, -space.sm),
    xOf(lastIndex) - LABEL_WIDTH * 0.7,
  );

  return (
    <Row spread style={styles.days}>
      <Tick>{isClear(0) && tick(0)}</Tick>
      <Tick weight="bold" color="brand" align="center" style={[styles.today, { left }]}>
        {tick(todayIndex)}
      </Tick>
      <Tick>{isClear(lastIndex) && tick(lastIndex)}</Tick>
    </Row>
  );
}

/** The month's daily balance. A tap or a sideways drag reads a day; a vertical drag still scrolls the screen. */
export function BalanceCurve({ points, today }: { points: ProjectionPoint[]; today: Day }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(-1);
  const layout = layOutCurve(points, width);
  const touched = points[touchedIndex];

  const read = ({ x }: { x: number }) => setTouchedIndex(layout.indexAt(x));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onStart(read).onUpdate(read),
    Gesture.Tap().runOnJS(true).maxDistance(12).onStart(read).withTestId('day-tap'),
  );

  return (
    <Column>
      <GestureHandlerRootView style={styles.root}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={describeCurve(points)}
            collapsable={false}
            // A screen that is covered on the web measures zero.
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
            style={styles.frame}
          >
            {width > 0 && (
              <View style={styles.untouchable}>
                <CurveDrawing points={points} width={width} />
                <AmountTicks layout={layout} />
                {touched && <Cursor x={layout.xOf(touchedIndex)} y={layout.yOf(touched.cents ?? 0)} />}
                <DayTicks points={points} layout={layout} today={today} />
              </View>
            )}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {touched ? (
        <DayReadout point={touched} today={today} />
      ) : (
        <AppText variant="caption" color="muted" align="center">
          Tracejado é previsão. Toque em um dia.
        </AppText>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  root: { flexGrow: 0 },
  frame: { height: CURVE_HEIGHT + 20 },
  untouchable: { pointerEvents: 'none' },
  tick: { position: 'absolute', left: 0 },
  days: { height: 20 },
  today: { position: 'absolute', width: LABEL_WIDTH },
  cursor: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: CURVE_HEIGHT,
    backgroundColor: colors.fieldBorder,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    marginLeft: (1 - DOT_SIZE) / 2,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
