// The published types describe version 3.
declare module 'shpjs' {
  export function parseShp(shp: Uint8Array): unknown[];
}
