import { View } from 'react-native';
import { radius, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useTextColor, type TextColor } from './AppText';
import { Glyph, type GlyphProps } from './Glyph';

export type IconName = GlyphProps['name'];

/** Always decoration: the words beside it, or its button's label, say what it means. */
export function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: IconName;
  size?: number;
  color?: TextColor;
}) {
  return <Glyph name={name} size={size} color={useTextColor(color)} />;
}

interface CircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  solid?: boolean;
}

export function IconCircle({ icon, tone = 'brand', size = 40, solid = false }: CircleProps) {
  const { ink, tint } = useTheme().colors[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: solid ? ink : tint,
      }}
    >
      <Icon name={icon} size={size / 2} color={solid ? 'onInk' : tone} />
    </View>
  );
}
