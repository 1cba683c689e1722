import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/domain/clockText';
import type { Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { MINUTE } from '@/domain/time';
import { useEstate, useIsPending } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';

import { sizeOf } from '../list/SiteCard';

function Remark({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row style={styles.remark}>
      <Icon name={icon} size={20} colour="muted" />
      <Text selectable variant="small" style={styles.fill}>
        {text}
      </Text>
    </Row>
  );
}

export const SiteSummary = memo(function SiteSummary({ site }: { site: Site }): ReactNode {
  const { projects } = useEstate('projects', 'areas');
  const storedAt = useAppSelector(({ connection }) => connection.status !== 'live' && connection.asOf);
  const now = useNow(MINUTE);
  const facts = [
    USES[site.use].label,
    projects.get(site.project_id ?? '')?.name,
    site.location_label,
    sizeOf([site], useUnits()),
    useIsPending(site.id) && 'pending',
    storedAt && `as of ${formatClock(storedAt, now)}`,
  ];
  return (
    <Column>
      <Text variant="caption" colour="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {!!site.shared_by && <Remark icon="share-variant-outline" text={`Shared by ${site.shared_by}, to read only`} />}
      {!!site.notes && <Remark icon="note-text-outline" text={site.notes} />}
    </Column>
  );
});

const styles = StyleSheet.create({ remark: { alignItems: 'flex-start' }, fill: { flex: 1 } });
