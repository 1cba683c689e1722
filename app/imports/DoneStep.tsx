import { useState, type ReactNode } from 'react';

import { LeaveGuard } from '@/components/form/FormScreen';
import { KeySheet, type KeyRow } from '@/components/KeySheet';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { ImportResult } from '@/domain/imports/calls';
import { KIND_NAMES, KINDS, type Kind } from '@/domain/imports/fields';
import { countOf } from '@/domain/measures/format';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { INTRODUCTIONS } from './ChooseStep';
import { Outcome } from './Outcome';

const WITHOUT_KEYS =
  'Without its key a device cannot send readings. You would have to issue new keys from the Devices list.';

/** It covers the tabs until the keys are saved or given up, because a switch of organisation would drop them. */
function KeysDialog({ keys, onClose }: { keys: KeyRow[]; onClose(): void }): ReactNode {
  const [state, setState] = useState<'unsaved' | 'leaving' | 'saved'>('unsaved');
  return (
    <Dialog title="Device keys" onClose={() => (state === 'saved' ? onClose() : setState('leaving'))}>
      <KeySheet rows={keys} onSaved={() => setState('saved')} />
      {state === 'leaving' && (
        <>
          <Text variant="small" colour="muted">
            {WITHOUT_KEYS}
          </Text>
          <Button kind="danger" label="Go on without the keys" onPress={onClose} />
        </>
      )}
      {state === 'saved' && <Button label="Done" onPress={onClose} />}
      <LeaveGuard active={state !== 'saved'} message={WITHOUT_KEYS} />
    </Dialog>
  );
}

export function DoneStep({
  kind,
  result,
  onAnother,
}: {
  kind: Kind;
  result: ImportResult;
  onAnother(kind: Kind): void;
}): ReactNode {
  const navigation = useAppNavigation();
  const { keys = [], created, updated, unchanged } = result;
  const [showsKeys, setShowsKeys] = useState(keys.length > 0);
  function showMap(): void {
    if (navigation.canGoBack()) navigation.goBack();
    navigation.navigate('MapTab', { screen: 'Map', pop: true });
  }
  return (
    <Screen title="Import" footer={!showsKeys && <Button icon="map" label="Open the map" onPress={showMap} />}>
      <Card flush>
        <EmptyState
          tone="ok"
          icon="check"
          title={`Imported ${countOf(created + updated - unchanged, KINDS[kind].noun)}`}
          text={
            keys.length > 0
              ? 'Each new device turns live when it sends its first reading with its key.'
              : 'Import the file again whenever it changes.'
          }
        />
      </Card>
      <Outcome kind={kind} result={result} />
      <SectionHeader title="Next" />
      <Card flush>
        {keys.length > 0 && (
          <ListRow
            icon="key"
            title="Device keys"
            detail="Here until you leave this screen"
            onPress={() => setShowsKeys(true)}
          />
        )}
        {KIND_NAMES.map((next) => (
          <ListRow
            key={next}
            icon={INTRODUCTIONS[next].icon}
            title={`Import ${next === kind ? 'more ' : ''}${next}`}
            onPress={() => onAnother(next)}
          />
        ))}
      </Card>
      {showsKeys && <KeysDialog keys={keys} onClose={() => setShowsKeys(false)} />}
    </Screen>
  );
}
