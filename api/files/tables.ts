export interface StoredFile {
  id: string;
  org_id: string;
  name: string;
  content_type: string;
  size: number;
  /** Null for a file that is kept until its owner discards it. */
  expires_at: number | null;
}

export interface FileTables {
  files: StoredFile;
  file_parts: { file_id: string; part: number; bytes: Uint8Array };
}
