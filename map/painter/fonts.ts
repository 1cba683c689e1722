export type FontFiles = Record<'regular' | 'strong' | 'figures', ArrayBuffer>;

/** Where a font is refused, as in iOS's Lockdown Mode, the system's takes its place. */
export async function loadFonts(fonts: FontFaceSet, { regular, strong, figures }: FontFiles): Promise<void> {
  const faces = [
    new FontFace('Inter', regular, { weight: '400' }),
    new FontFace('Inter', strong, { weight: '600' }),
    // Spaces come from Inter, whose narrow ones keep a unit beside its number.
    new FontFace('Space Mono', figures, { weight: '700', unicodeRange: 'U+21-FFFF' }),
  ];
  for (const face of faces) fonts.add(face);
  await Promise.allSettled(faces.map((face) => face.load()));
}
