// The package has types only for its browser build.
declare module 'gdal3.js/node' {
  export default function initGdal(config: {
    path: string;
    errorHandler(message: string): void;
  }): Promise<{ gdaltransform(points: number[][], options: string[]): Promise<number[][]> }>;
}
