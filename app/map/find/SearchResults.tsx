import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { countOf } from '@/domain/measures/format';
import { useEstate } from '@/hooks/useEstate';
import type { MapTarget } from '@/map/protocol';
import { searchEstate } from '@/store/map/search';

import { TargetList } from './TargetList';

export function SearchResults({ search, onPick }: { search: string; onPick(target: MapTarget): void }): ReactNode {
  const estate = useEstate('sites', 'areas', 'lines', 'devices');
  const settled = useDeferredValue(search);
  const targets = useMemo(() => searchEstate(estate, settled), [estate, settled]);
  return (
    <View role="region" aria-label="Search results" style={targets.length > 0 && styles.fill}>
      {targets.length === 0 ? (
        <EmptyState
          icon="magnify"
          title="Nothing found"
          text="Try the name, tag or id of one of your own sites, areas, lines or devices."
        />
      ) : (
        <>
          <Text role="status" variant="caption" colour="muted" style={styles.count}>
            {countOf(targets.length, 'result')}
          </Text>
          <TargetList key={settled} targets={targets} onPick={onPick} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  count: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
