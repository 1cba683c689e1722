import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReadView } from '@/components/ReadView';
import { Button, IconButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { deletedChoice, isFiltering } from '@/domain/map/filters';
import { listViews, type SavedView } from '@/domain/map/views';
import { QUANTITIES } from '@/domain/measures/quantities';
import { sortByName } from '@/domain/search';
import { useEstate } from '@/hooks/useEstate';
import { useRead } from '@/hooks/useRead';
import { useMembership, useUser } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { useWithQueued, type MaybePending } from '@/hooks/useWithQueued';
import { selectMapMemory } from '@/store/map/memory';

import { ViewForm } from './ViewForm';

function describe({ shared, filters, quantity, pending }: MaybePending<SavedView>): string {
  return [
    shared ? 'Shared' : 'Only you',
    isFiltering(filters) && 'Filtered',
    quantity && QUANTITIES[quantity].label,
    pending,
  ]
    .filter(Boolean)
    .join(' · ');
}

function ViewRow({ view, onPress }: { view: MaybePending<SavedView>; onPress(): void }): ReactNode {
  const estate = useEstate('groups', 'projects');
  const deleted = estate.loaded && deletedChoice(view.filters, estate);
  const row = { title: view.name, trailing: null, style: styles.fill };
  if (deleted)
    return <ListRow {...row} icon="bookmark-off" detail={`Its ${deleted} was deleted, so it has nothing to show`} />;
  return (
    <ListRow {...row} icon={view.shared ? 'account-multiple' : 'bookmark'} detail={describe(view)} onPress={onPress} />
  );
}

export function SavedViewsDialog({ onOpen, onClose }: { onOpen(view: SavedView): void; onClose(): void }): ReactNode {
  const read = useRead(listViews, { query: { limit: MAX_PAGE_SIZE } }, { cache: true });
  const localViews = useAppSelector((state) => selectMapMemory(state).localViews);
  const views = sortByName([...useWithQueued(listViews.path, read.data?.items, read.asOf), ...localViews]);
  const [form, setForm] = useState<{ view?: SavedView }>();
  const role = useMembership()?.role;
  const userId = useUser()?.id;
  const mayChange = (view: SavedView): boolean =>
    localViews.includes(view) || role === 'admin' || (role === 'operator' && view.owner_id === userId);

  return (
    <Dialog
      title="Saved views"
      onClose={onClose}
      footer={<Button fill icon="bookmark-plus-outline" label="Save this view" onPress={() => setForm({})} />}
    >
      {views.length > 0 ? (
        <Card flush>
          {views.map((view) => (
            <Row key={view.id} gap="none">
              <ViewRow view={view} onPress={() => onOpen(view)} />
              {mayChange(view) && (
                <IconButton
                  icon="pencil"
                  colour="muted"
                  label={`Edit ${view.name}`}
                  onPress={() => setForm({ view })}
                />
              )}
            </Row>
          ))}
        </Card>
      ) : (
        <ReadView read={read}>
          {() => (
            <EmptyState
              icon="bookmark-outline"
              title="No saved views yet"
              text="Move, filter and colour the map as you like it, then save that to come back in one tap."
            />
          )}
        </ReadView>
      )}
      {form && <ViewForm view={form.view} onClose={() => setForm(undefined)} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
