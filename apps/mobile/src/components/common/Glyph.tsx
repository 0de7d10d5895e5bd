import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

export interface GlyphProps {
  name: keyof typeof Ionicons.glyphMap;
  size: number;
  color: string;
}

export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
