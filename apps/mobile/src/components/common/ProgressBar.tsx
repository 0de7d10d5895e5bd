import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface Props {
  /** The bar stops at 100. */
  percent: number;
  /** What it measures, for screen readers. */
  label: string;
  tone?: Tone;
  thin?: boolean;
}

export function ProgressBar({ percent, label, tone = 'brand', thin }: Props) {
  const { colors } = useTheme();
  const shown = Math.min(Math.max(percent, 0), 100);
  const height = thin ? 4 : 8;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={shown}
    >
      <Bar
        progress={shown / 100}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[tone].bright}
        unfilledColor={colors.border}
      />
    </View>
  );
}
