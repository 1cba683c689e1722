import { capitalize, countBy } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AlertDialogHost } from '@/components/alerts/AlertActions';
import { OrgHeader } from '@/components/OrgHeader';
import { AsOf, EstatePlaceholder } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';
import type { Severity } from '@/domain/alerts/schemas';
import { byUrgency } from '@/domain/alerts/standing';
import { withThousands } from '@/domain/measures/format';
import { useEstate } from '@/hooks/useEstate';
import { useIsLive } from '@/hooks/useSession';

import { AcknowledgeSeveral } from './AcknowledgeSeveral';
import { AlertList } from './AlertList';
import { NightWatchButton } from './nightWatch/NightWatchButton';
import { PushOffNotice } from './PushOffNotice';
import { ResolvedAlerts } from './ResolvedAlerts';
import { SeverityCounts } from './SeverityCounts';

const VIEWS = ['open', 'active', 'snoozed', 'resolved', 'acknowledged'] as const;

function AllClear(): ReactNode {
  return useIsLive() ? (
    <EmptyState
      icon="check-circle"
      tone="ok"
      title="All clear"
      text="No alert is open. Alerts come from rules, which are set on a device or a group."
    />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      tone="offline"
      title="All clear at the last update"
      text="Alerts that have opened since will show when the connection returns."
    />
  );
}

export function AlertsScreen(): ReactNode {
  const estate = useEstate('alerts');
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  const [severity, setSeverity] = useState<Severity>();

  const alerts = useMemo(() => [...estate.alerts.values()].sort(byUrgency), [estate]);
  const open = alerts.filter(({ state }) => state !== 'resolved');
  const ofSeverity = alerts.filter((alert) => !severity || alert.severity === severity);
  const { resolved = 0, ...openCounts } = countBy(ofSeverity, ({ state }) => state);
  const counts: Partial<Record<string, number>> = { ...openCounts, open: ofSeverity.length - resolved };
  const shown = ofSeverity.filter(({ state }) => view === 'open' || state === view);

  function list(): ReactNode {
    if (view === 'resolved') return <ResolvedAlerts key={severity} severity={severity} />;
    if (shown.length > 0) return <AlertList key={`${view} ${severity}`} alerts={shown} />;
    if (open.length === 0) return <AllClear />;
    return (
      <EmptyState icon="filter-outline" title="None of these" text="Other alerts are open.">
        <Button
          kind="secondary"
          label="Show all open alerts"
          onPress={() => (setView('open'), setSeverity(undefined))}
        />
      </EmptyState>
    );
  }

  const footer = (
    <Row wrap>
      <NightWatchButton />
      <AcknowledgeSeveral alerts={shown} />
    </Row>
  );
  return (
    <Screen title="Alerts" header={<OrgHeader />} holdsList footer={footer}>
      {estate.loaded ? (
        <AlertDialogHost>
          <PushOffNotice />
          <SeverityCounts alerts={open} selected={severity} onSelect={setSeverity} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.chips}
          >
            {VIEWS.map((name) => (
              <Chip
                key={name}
                label={counts[name] ? `${capitalize(name)} ${withThousands(counts[name])}` : capitalize(name)}
                selected={name === view}
                onPress={() => setView(name)}
              />
            ))}
          </ScrollView>
          {view !== 'resolved' && <AsOf />}
          {list()}
        </AlertDialogHost>
      ) : (
        <EstatePlaceholder />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.l, marginVertical: -SPACE.xs },
  chips: { gap: SPACE.s, paddingHorizontal: SPACE.l },
});
