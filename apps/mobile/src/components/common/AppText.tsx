import { Text, type TextProps } from 'react-native';
import { fonts, typeScale, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

export type TextColor = Tone | 'text' | 'muted' | 'onBand' | 'onInk';

export function useTextColor(color: TextColor): string {
  const value = useTheme().colors[color];
  return typeof value === 'string' ? value : value.ink;
}

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fonts;
  color?: TextColor;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  maxFontSizeMultiplier = 2,
  style,
  ...rest
}: Props) {
  const ink = useTextColor(color);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typeScale[variant],
        // Without a maximum, a browser lets one long word, such as an e-mail, run off the screen.
        { color: ink, textAlign: align, maxWidth: '100%' },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...rest}
    />
  );
}
