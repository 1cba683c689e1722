import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { withDecimalMark } from '@/domain/locale';
import { countOf } from '@/domain/measures/format';
import type { Download } from '@/domain/reports/schemas';
import { useAction } from '@/hooks/useAction';
import { usePalette } from '@/hooks/useTheme';
import { fetchFile } from '@/store/writes/reports';

function formatSize(bytes: number): string {
  return bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${withDecimalMark((bytes / 1e6).toFixed(1))} MB`;
}

/** With `atOnce` the download starts as soon as the row is shown. */
export function FileRow({ file, atOnce }: { file: Download; atOnce?: boolean }): ReactNode {
  const palette = usePalette();
  const [save, busy] = useAction(() => fetchFile(file));
  const start = useEffectEvent(() => atOnce && save());
  useEffect(() => void start(), []);
  return (
    <ListRow
      aria-label={`Download ${file.name}`}
      aria-busy={busy}
      title={busy ? 'Downloading…' : 'Download'}
      detail={[file.name, file.rows !== null && countOf(file.rows, 'row'), formatSize(file.size)]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        busy ? (
          <ActivityIndicator color={palette.accentText} aria-hidden />
        ) : (
          <Icon name="download" colour="accentText" />
        )
      }
      onPress={save}
    />
  );
}
