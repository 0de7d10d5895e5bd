import { FONT_FILES } from '../constants/fontFiles';

// Text is drawn at once in the system's face. An icon has no stand-in, so it waits for its font.
for (const [family, url] of Object.entries(FONT_FILES))
  document.fonts.add(
    new FontFace(family, `url("${url}")`, { display: family === 'ionicons' ? 'block' : 'swap' }),
  );

export const useAppFonts = () => true;
