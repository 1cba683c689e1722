import type { ReadingImport } from '@/domain/loggers/calls';

export interface ReadingImportRow extends Pick<ReadingImport, 'id' | 'filename' | 'accepted' | 'state'> {
  org_id: string;
  /** JSON. */
  device_ids: string;
  first_ts: number | null;
  last_ts: number | null;
  created_at: number;
}

export interface ReadingImportTables {
  reading_imports: ReadingImportRow;
  /** The channels that an import made or changed, as JSON lists, for its undoing. */
  reading_import_channels: { import_id: string; device_id: string; old_channels: string; new_channels: string };
}
