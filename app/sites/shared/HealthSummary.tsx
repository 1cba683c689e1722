import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HealthBar } from '@/components/HealthBar';
import { Chip } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { STATUS_INFO, STATUSES, type Status, type StatusCounts } from '@/domain/devices/status';
import { withThousands } from '@/domain/measures/format';

interface HealthSummaryProps {
  counts: StatusCounts;
  /** The status to which the list below is narrowed. */
  status: Status | undefined;
  onChange(status: Status | undefined): void;
}

/** A health bar over a row of counts, each of which is a filter. */
export function HealthSummary({ counts, status: chosen, onChange }: HealthSummaryProps): ReactNode {
  if (counts.total === 0 && !chosen) return null;
  return (
    <Column gap="s">
      <HealthBar counts={counts} />
      <Row wrap style={styles.chips}>
        {STATUSES.filter((status) => counts[status] > 0 || status === chosen).map((status) => (
          <Chip
            key={status}
            label={withThousands(counts[status])}
            name={`${counts[status]} ${STATUS_INFO[status].label}`}
            icon={STATUS_INFO[status].icon}
            iconColour={status}
            selected={status === chosen}
            onPress={() => onChange(status === chosen ? undefined : status)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
