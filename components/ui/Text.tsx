import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONT } from '@/constants/fonts';
import { FONT_SIZE, type Palette } from '@/constants/theme';

import { useInks } from './colours';

const variants = StyleSheet.create({
  title: { fontFamily: FONT.strong, fontSize: FONT_SIZE.title, lineHeight: 26 },
  heading: { fontFamily: FONT.strong, fontSize: FONT_SIZE.heading, lineHeight: 24 },
  strong: { fontFamily: FONT.strong, fontSize: FONT_SIZE.body, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: FONT_SIZE.body, lineHeight: 22 },
  label: { fontFamily: FONT.strong, fontSize: FONT_SIZE.small, lineHeight: 20 },
  small: { fontFamily: FONT.regular, fontSize: FONT_SIZE.small, lineHeight: 20 },
  caption: { fontFamily: FONT.regular, fontSize: FONT_SIZE.caption, lineHeight: 16 },
  value: { fontFamily: FONT.value, fontSize: FONT_SIZE.small, lineHeight: 20, letterSpacing: -0.5 },
  figure: { fontFamily: FONT.value, fontSize: FONT_SIZE.heading, lineHeight: 24, letterSpacing: -0.8 },
});

/** In a browser one long word would otherwise push its neighbours in a row off the screen. */
const { shrinkable } = StyleSheet.create({ shrinkable: { minWidth: 0 } });

/** How far the system's text size enlarges what does not scroll, so that room is left for what does. */
export const FIXED_TEXT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  colour?: keyof Palette;
}

export function Text({ variant = 'body', colour = 'text', style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? FIXED_TEXT_SCALE : undefined}
      style={[shrinkable, variants[variant], useInks()[colour], style]}
      {...props}
    />
  );
}
