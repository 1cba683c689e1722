import { useState, type ReactNode } from 'react';

import { Segmented } from '@/components/ui/Choices';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Select } from '@/components/ui/Select';
import { ASSET_TYPES, exportAssetCalls, type AssetFormat } from '@/domain/imports/calls';
import type { Kind } from '@/domain/imports/fields';
import { saveDownload } from '@/store/platform/files';
import { urlOf } from '@/store/server/http';

import { ConnectionNotice } from './ConnectionNotice';
import { KIND_OPTIONS } from './draft';

const FORMAT_OPTIONS = [
  { value: 'csv', label: 'CSV', detail: 'For spreadsheets', icon: 'table' },
  { value: 'geojson', label: 'GeoJSON', detail: 'For map programs', icon: 'map' },
] as const;

export function ExportAssetsDialog({ onClose }: { onClose(): void }): ReactNode {
  const [kind, setKind] = useState<Kind>('sites');
  const [format, setFormat] = useState<AssetFormat>('csv');
  async function save(): Promise<void> {
    const path = urlOf(exportAssetCalls[kind], { query: { format } });
    await saveDownload(`${kind}.${format}`, ASSET_TYPES[format], path);
  }
  return (
    <ConfirmDialog
      title="Export"
      message="Edit the file and import it again to change many at once. It holds no keys or readings."
      confirmLabel={`Export ${kind}`}
      onConfirm={save}
      onClose={onClose}
    >
      <ConnectionNotice job="Exporting" />
      <Segmented<Kind> label="What to export" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <Select label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
    </ConfirmDialog>
  );
}
