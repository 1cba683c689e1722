import { useState, type ReactNode } from 'react';

import { CSV_TYPE, csvFile } from '@/domain/csv';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import { saveFile } from '@/store/platform/files';

import { Button } from './ui/Button';
import { Column } from './ui/Layout';
import { Notice } from './ui/States';

export interface KeyRow {
  id: string;
  name: string;
  site: string;
  external_id: string | null;
  key: string;
}

/** The one chance to save the keys of many devices. */
export function KeySheet({ rows, onSaved }: { rows: KeyRow[]; onSaved?(): void }): ReactNode {
  const [saved, setSaved] = useState(false);
  const [save, saving] = useAction(async () => {
    const lines = rows.map((row) => [row.name, row.site, row.external_id ?? '', row.id, row.key]);
    await saveFile('device-keys.csv', CSV_TYPE, csvFile(['name', 'site', 'external_id', 'device_id', 'key'], lines));
    setSaved(true);
    onSaved?.();
  });
  return (
    <Column>
      <Notice
        tone={saved ? 'ok' : 'warning'}
        text={
          saved
            ? 'Keep the file safe: whoever has a key can send readings as that device.'
            : `Save the sheet of ${countOf(rows.length, 'key')} now. Keys cannot be shown again.`
        }
      />
      <Button
        kind={saved ? 'secondary' : 'primary'}
        icon="download"
        label="Save the keys"
        busy={saving}
        onPress={save}
      />
    </Column>
  );
}
