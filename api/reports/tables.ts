import type { Flag } from '@/api/platform/tables';
import type { ExportFormat, Progress, Report } from '@/domain/reports/schemas';

export interface ExportRow {
  id: string;
  org_id: string;
  user_id: string;
  channel_ids: string;
  from_ts: number;
  to_ts: number;
  format: ExportFormat;
  as_sent: Flag;
  status: Progress;
  error: string | null;
  written_rows: number;
  expected_rows: number;
  created_at: number;
}

export interface ReportRow extends Omit<Report, 'recipients' | 'next_run_at' | 'last_run_at'> {
  /** Whoever saved it last. It is built with their access and in their units. */
  owner_id: string | null;
  next_run_at: number;
  last_run_at: number | null;
  created_at: number;
}

export interface RunRow {
  id: string;
  report_id: string;
  ts: number;
  status: Progress;
  note: string;
  /** JSON, by address: null once it has been mailed, or the mail server's final refusal. */
  settled: string;
}

export interface ReportTables {
  exports: ExportRow;
  reports: ReportRow;
  /** `user_id` is set once the address is known as a member's, and outlives the membership, which ends the mail. */
  report_recipients: { report_id: string; email: string; user_id: string | null };
  report_runs: RunRow;
  /** `made_for` is an export or a report's run. */
  downloads: {
    file_id: string;
    made_for: string;
    part: number;
    row_count: number | null;
    unpacked_size: number;
    access: string;
  };
}
