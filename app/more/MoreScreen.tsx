import type { ReactNode } from 'react';

import { OrgHeader } from '@/components/OrgHeader';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useHasRole, useUser } from '@/hooks/useSession';

export function MoreScreen({ navigation: { navigate } }: ScreenProps<'More'>): ReactNode {
  const user = useUser();
  const isAdmin = useHasRole('admin');
  return (
    <Screen title="More" header={<OrgHeader />}>
      <SectionHeader title="Data" />
      <Card flush>
        <ListRow
          icon="file-chart"
          title="Reports"
          detail="Graphs and readings by email, on a schedule"
          onPress={() => navigate('Reports')}
        />
        <ListRow
          icon="download"
          title="Export"
          detail="Readings as CSV, JSON or XLSX"
          onPress={() => navigate('Export')}
        />
      </Card>
      {isAdmin && (
        <>
          <SectionHeader title="Organisation" />
          <Card flush>
            <ListRow
              icon="account-multiple"
              title="Members & Sharing"
              detail="People, roles and shared sites"
              onPress={() => navigate('Members')}
            />
            <ListRow
              icon="connection"
              title="Integrations"
              detail="MQTT, LoRaWAN, webhooks and API tokens"
              onPress={() => navigate('Integrations')}
            />
            <ListRow
              icon="file-upload"
              title="Import"
              detail="Sites, devices and boundaries from a file"
              onPress={() => navigate('Import')}
            />
            <ListRow
              icon="chart-timeline-variant"
              title="Import readings"
              detail="History from logger files, and past imports"
              onPress={() => navigate('ImportReadings')}
            />
            <ListRow
              icon="layers"
              title="Map layers"
              detail="Tile packs and site plans"
              onPress={() => navigate('MapLayers')}
            />
          </Card>
        </>
      )}
      <SectionHeader title="You" />
      <Card flush>
        <ListRow icon="cog" title="Settings" detail={user?.email} onPress={() => navigate('Settings')} />
      </Card>
    </Screen>
  );
}
