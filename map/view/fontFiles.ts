import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import strong from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import figures from '@fontsource/space-mono/files/space-mono-latin-700-normal.woff2';

import type { FontFiles } from '../painter/fonts';

/** Bundled once, in the page, which hands them to its worker. */
export const FONT_FILES: FontFiles = { regular, strong, figures };
