import type { FontFiles } from '../painter/fonts';

/** The build fills these in: data URLs in the phones' page, and on the web the files that the app has fetched already. */
declare const FONT_URLS: Record<keyof FontFiles, string>;

/** A font that cannot be had is empty, and the system's takes its place. */
async function fetchFont(url: string): Promise<ArrayBuffer> {
  try {
    return await (await fetch(url)).arrayBuffer();
  } catch {
    return new ArrayBuffer(0);
  }
}

export async function fetchFonts(): Promise<FontFiles> {
  const urls = [FONT_URLS.regular, FONT_URLS.strong, FONT_URLS.figures];
  const [regular, strong, figures] = await Promise.all(urls.map(fetchFont));
  return { regular, strong, figures };
}
