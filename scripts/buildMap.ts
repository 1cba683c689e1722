import { mkdirSync, writeFileSync } from 'node:fs';

export const MAP_PAGE = 'assets/generated/map.html';

export async function buildMap(): Promise<void> {
  mkdirSync('assets/generated', { recursive: true });
  writeFileSync(MAP_PAGE, '<!doctype html><title>Map</title>');
}
