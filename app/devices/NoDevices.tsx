import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';

export function NoDevices(): ReactNode {
  const navigation = useAppNavigation();
  if (!useHasRole('admin'))
    return (
      <EmptyState icon="access-point" title="No devices yet" text="Ask an admin to add one. It appears here at once." />
    );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon="access-point" title="No devices yet" text="Anything that can make an HTTP request can report.">
        <Card flush style={styles.steps}>
          <ListRow
            icon="numeric-1-circle"
            title="Add a device"
            detail="A template brings its channels and alert rules."
          />
          <ListRow
            icon="numeric-2-circle"
            title="Copy its device key"
            detail="It is shown once, with what to type into the device."
          />
          <ListRow
            icon="numeric-3-circle"
            title="Send a reading"
            detail="The device posts to /ingest with its key, and its pin goes live."
          />
        </Card>
        <Row wrap style={styles.steps}>
          <Button fill icon="plus" label="Add device" onPress={() => navigation.navigate('DeviceEditor')} />
          <Button
            fill
            kind="secondary"
            label="Import a file"
            onPress={() => navigation.navigate('Import', { kind: 'devices' })}
          />
        </Row>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, steps: { width: '100%', maxWidth: 420 } });
