export type LayerTables = object;
