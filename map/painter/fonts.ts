import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import strong from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import figures from '@fontsource/space-mono/files/space-mono-latin-700-normal.woff2';

/** A worker cannot use the page's fonts, and has a set of its own. */
declare const fonts: FontFaceSet;

/** Where a font is refused, as in iOS's Lockdown Mode, the system's takes its place. */
export async function loadFonts(): Promise<void> {
  const faces = [
    new FontFace('Inter', regular, { weight: '400' }),
    new FontFace('Inter', strong, { weight: '600' }),
    // Spaces come from Inter, whose narrow ones keep a unit beside its number.
    new FontFace('Space Mono', figures, { weight: '700', unicodeRange: 'U+21-FFFF' }),
  ];
  for (const face of faces) fonts.add(face);
  await Promise.allSettled(faces.map((face) => face.load()));
}
