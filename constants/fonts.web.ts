/** A browser gets its fonts from the page's stylesheet, an alphabet at a time: see scripts/buildFonts.ts. */
export const FONT_FILES = {};

/** The system's font shows the letters that ours lack. */
export const FONT = {
  regular: 'Inter_400Regular, system-ui, sans-serif',
  strong: 'Inter_600SemiBold, system-ui, sans-serif',
  value: 'SpaceMono_700Bold, monospace',
} as const;
