import { clamp } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HealthLabel } from '@/components/HealthBar';
import { KeyFigures } from '@/components/KeyFigures';
import { ReadView } from '@/components/ReadView';
import { MachineList } from '@/components/today/MachineList';
import { TodayList } from '@/components/today/TodayList';
import { useToday } from '@/components/today/useToday';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTime } from '@/domain/clockText';
import { worstStatus } from '@/domain/devices/status';
import { DUE_SOON } from '@/domain/marks/wording';
import type { Site } from '@/domain/sites/schemas';
import { startOfSeason } from '@/domain/sites/season';
import { USES } from '@/domain/sites/uses';
import { HOUR } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useCounts } from '@/hooks/useRollups';
import { useIsWide } from '@/hooks/useTheme';

import type { SiteTab } from './useSiteTab';

const MOST_ROWS_AT_FIRST = 25;

interface SiteTodayProps {
  site: Site;
  onTab(tab: SiteTab): void;
}

/** What is broken must not hide behind what is due. */
function Trouble({ site, onTab }: SiteTodayProps): ReactNode {
  const counts = useCounts('site', site.id);
  const worst = worstStatus(counts);
  if (!worst || worst === 'ok') return null;
  const tab = worst === 'offline' ? 'devices' : 'alerts';
  return (
    <Touchable onPress={() => onTab(tab)}>
      <Card edge={worst}>
        <Row>
          <HealthLabel counts={counts} />
          <Text variant="caption" colour="muted" style={styles.link}>
            See {tab}
          </Text>
          <Icon name="chevron-right" size={18} colour="muted" />
        </Row>
      </Card>
    </Touchable>
  );
}

export const SiteToday = memo(function SiteToday({ site, onTab }: SiteTodayProps): ReactNode {
  const today = useToday('site', site.id);
  const wide = useIsWide();
  const now = useNow(HOUR);
  const seasonStart = formatTime(startOfSeason(site, now), 'longDay', site.timezone);
  const atFirst = wide ? 8 : 4;
  // A river that floods within the hour ranks below every dead sensor, and must not be behind "Show more".
  const urgent = (today.data?.items ?? []).filter(
    ({ standing, due_at: dueAt }) => standing !== 'other' && (!dueAt || Date.parse(dueAt) - now <= DUE_SOON),
  );
  const placesAtFirst = clamp(urgent.length, atFirst, MOST_ROWS_AT_FIRST);
  const machines = <MachineList today={today} atFirst={atFirst} />;
  const hasNoPlaces = today.data?.items.length === 0 && today.data.machines.length === 0;
  const nothing = hasNoPlaces && (
    <EmptyState
      icon="calendar-today"
      title="Nothing to show yet"
      text="Fields, tanks, rivers and machines appear here with their first readings, once their channels say what they measure."
    />
  );
  return (
    <>
      <Trouble site={site} onTab={onTab} />
      <Row wrap gap="l" style={styles.columns}>
        {!hasNoPlaces && (
          <Column style={styles.places}>
            <ReadView read={today}>{() => <TodayList today={today} atFirst={placesAtFirst} />}</ReadView>
            {wide && machines}
          </Column>
        )}
        <Column style={styles.figures}>
          <KeyFigures siteId={site.id} heading={<SectionHeader title="Now" />} whenNone={nothing} />
          {USES[site.use].seasonFigures.length > 0 && (
            <KeyFigures
              siteId={site.id}
              part="season"
              heading={<SectionHeader title="Season" detail={`Since ${seasonStart}`} />}
            />
          )}
        </Column>
      </Row>
      {!wide && machines}
    </>
  );
});

const styles = StyleSheet.create({
  link: { flex: 1, textAlign: 'right' },
  columns: { alignItems: 'flex-start' },
  places: { flexGrow: 3, flexShrink: 1, flexBasis: 380 },
  figures: { flexGrow: 2, flexShrink: 1, flexBasis: 280 },
});
