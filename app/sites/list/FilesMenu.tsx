import type { ReactNode } from 'react';

import { Menu } from '@/components/ui/Dialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';

import type { SitesParams } from '../shared/opening';

export function FilesMenu({ list }: Pick<SitesParams, 'list'>): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const kind = list === 'devices' ? 'devices' : undefined;
  return (
    <>
      <Menu
        label="Import and export"
        actions={[
          isAdmin && {
            label: 'Import a file',
            detail: 'Sites, devices or boundaries',
            icon: 'file-import-outline',
            onPress: () => navigation.navigate('Import', { kind }),
          },
        ]}
      />
    </>
  );
}
