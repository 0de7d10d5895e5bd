import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { GlyphProps } from './Glyph';

/** One element, where the library's component would need its font loader and draw everything twice. */
export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <div
      aria-hidden
      style={{ font: `${size}px/1 ionicons`, width: size, color, flex: 'none', userSelect: 'none' }}
    >
      {String.fromCodePoint(codePoints[name])}
    </div>
  );
}
