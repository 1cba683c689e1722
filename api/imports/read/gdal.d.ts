// The package has types only for its browser build.
declare module 'gdal3.js/node' {
  export interface Gdal {
    gdaltransform(points: number[][], options: string[]): Promise<number[][]>;
    open(path: string): Promise<{ datasets: object[] }>;
    ogrinfo<Row>(dataset: object, options: string[]): Promise<{ layers: { features: { properties: Row }[] }[] }>;
  }
  export default function initGdal(config: { path: string; errorHandler(message: string): void }): Promise<Gdal>;
}
