import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HealthBar, HealthLabel } from '@/components/HealthBar';
import type { IconName } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/Layout';
import { IconTile } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { countOf } from '@/domain/measures/format';
import { useIsPending } from '@/hooks/useEstate';
import { useCounts, type RollupKind } from '@/hooks/useRollups';
import { usePalette } from '@/hooks/useTheme';

export interface HealthCardProps {
  kind: RollupKind;
  entity: { id: string; name: string };
  icon: IconName;
  /** What comes before the number of devices. Empty ones are left out. */
  facts: (string | false | null)[];
  selected?: boolean;
  onPress(): void;
  children?: ReactNode;
}

/** A site, group or project in a list, with its live health. */
export function HealthCard({ kind, entity, icon, facts, selected, onPress, children }: HealthCardProps): ReactNode {
  const palette = usePalette();
  const counts = useCounts(kind, entity.id);
  const pending = useIsPending(entity.id);
  const detail = [...facts, counts.total > 0 ? countOf(counts.total, 'device') : 'no devices', pending && 'pending'];
  return (
    <Touchable aria-current={selected} accessibilityState={{ selected }} onPress={onPress} style={styles.entry}>
      <Card style={selected && { borderColor: palette.accentText }}>
        <Row gap="m">
          <IconTile name={icon} />
          <Column fill gap="none">
            <Row wrap style={styles.heading}>
              <Text variant="strong" numberOfLines={2} style={styles.name}>
                {entity.name}
              </Text>
              <HealthLabel counts={counts} />
            </Row>
            <Text variant="caption" colour="muted">
              {detail.filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        {children}
        {counts.total > (children ? counts.ok : 0) && <HealthBar counts={counts} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: SPACE.s },
  heading: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
