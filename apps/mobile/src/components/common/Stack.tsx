import { View, type ViewProps } from 'react-native';
import { space } from '../../constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const layout = (gap: NonNullable<Props['gap']>, grow?: boolean) => [
  gap !== 'none' && { gap: space[gap] },
  grow && { flex: 1 },
];

export function Column({ gap = 'sm', grow, center, style, ...rest }: Props & { center?: boolean }) {
  return <View style={[layout(gap, grow), center && { alignItems: 'center' }, style]} {...rest} />;
}

export function Row({
  gap = 'sm',
  grow,
  spread,
  wrap,
  style,
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }) {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        layout(gap, grow),
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...rest}
    />
  );
}
