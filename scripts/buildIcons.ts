import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import * as materialIcons from '@mdi/js';
import { camelCase } from 'es-toolkit';

import { ICON_NAMES } from '@/constants/icons';

export const ICONS_FILE = 'assets/generated/icons.json';

/** The SVG path of each named icon, on a grid of 24. */
export function iconPaths(names: readonly string[]): Record<string, string> {
  return Object.fromEntries(
    names.map((name) => {
      const path: unknown = materialIcons[camelCase(`mdi-${name}`) as keyof typeof materialIcons];
      if (typeof path !== 'string') throw new Error(`There is no icon named ${name}`);
      return [name, path];
    }),
  );
}

export async function buildIcons(): Promise<void> {
  mkdirSync(dirname(ICONS_FILE), { recursive: true });
  writeFileSync(ICONS_FILE, JSON.stringify(iconPaths(ICON_NAMES)));
}
