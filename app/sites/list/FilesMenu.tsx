import { useState, type ReactNode } from 'react';

import { Menu } from '@/components/ui/Dialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';

import { ExportAssetsDialog } from '../../imports/ExportAssetsDialog';
import type { SitesParams } from '../shared/opening';

export function FilesMenu({ list }: Pick<SitesParams, 'list'>): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const [exporting, setExporting] = useState(false);
  const kind = list === 'devices' ? 'devices' : undefined;
  return (
    <>
      <Menu
        actions={[
          isAdmin && {
            label: 'Import a file',
            detail: 'Sites, devices or boundaries',
            icon: 'file-import-outline',
            onPress: () => navigation.navigate('Import', { kind }),
          },
          isAdmin && {
            label: 'Import readings',
            detail: 'History from logger files',
            icon: 'chart-timeline-variant',
            onPress: () => navigation.navigate('ImportReadings'),
          },
          {
            label: 'Export',
            detail: 'As CSV or GeoJSON',
            icon: 'file-export-outline',
            onPress: () => setExporting(true),
          },
        ]}
      />
      {exporting && <ExportAssetsDialog onClose={() => setExporting(false)} />}
    </>
  );
}
