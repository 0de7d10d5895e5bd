import { palettes } from './theme';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (a: string, b: string) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.entries(palettes))('all text passes 4.5:1 in the %s theme', (_name, colors) => {
  const grounds = [colors.page, colors.card, colors.inset];
  const tones = Object.values(colors).filter((value) => typeof value !== 'string');
  const pairs = [
    [colors.onBand, colors.band],
    ...[colors.text, colors.muted].flatMap((ink) =>
      [...grounds, ...tones.map(({ tint }) => tint)].map((ground) => [ink, ground]),
    ),
    ...tones.flatMap(({ ink, tint }) => [...grounds, tint, colors.onInk].map((ground) => [ink, ground])),
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
