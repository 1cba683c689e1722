import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertCard } from '@/components/AlertCard';
import { LiveList } from '@/components/LiveList';
import { SPACE } from '@/constants/theme';
import type { Alert } from '@/domain/alerts/schemas';

export function AlertList({ alerts, footer }: { alerts: Alert[]; footer?: ReactElement }): ReactNode {
  const firstActive = alerts.find(({ state }) => state === 'active');
  return (
    <LiveList
      data={alerts}
      keyExtractor={({ id }) => id}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <View style={styles.entry}>
          <AlertCard alert={item} showDevice leading={item === firstActive} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: SPACE.s } });
