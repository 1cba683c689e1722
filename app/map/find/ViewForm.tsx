import { useState, type ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog, Dialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/States';
import { savedViewSchema, type SavedView } from '@/domain/map/views';
import { useAppForm } from '@/hooks/useAppForm';
import { useHasRole } from '@/hooks/useSession';
import { changeView, currentView, removeView, saveCurrentView } from '@/store/map/views';

const namingSchema = savedViewSchema.pick({ name: true });

/** Saves what the map shows now, or changes the view that it is given. */
export function ViewForm({ view, onClose }: { view: SavedView | undefined; onClose(): void }): ReactNode {
  const mayShare = useHasRole('operator');
  const [shared, setShared] = useState(view?.shared ?? false);
  const [replace, setReplace] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const form = useAppForm(namingSchema, { name: view?.name ?? '' }, async ({ name }) => {
    await (view
      ? changeView(view, { name, shared, ...(replace && currentView()) })
      : saveCurrentView({ name, shared }));
    onClose();
  });
  const footer = (
    <>
      {view && <Button fill kind="danger" label="Delete" onPress={() => setDeleting(true)} />}
      <Button fill label="Save" busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Dialog title={view ? 'Edit view' : 'New view'} footer={footer} onClose={onClose}>
      <FormText
        form={form}
        name="name"
        label="Name"
        hint={mayShare ? undefined : 'Kept on this device until you sign out.'}
        autoFocus={!view}
        onSubmitEditing={form.submit}
      />
      {(mayShare || view) && (
        <Card flush>
          {mayShare && (
            <ToggleRow
              label="Share with the organisation"
              detail="For every member who sees all sites"
              value={shared}
              onChange={setShared}
            />
          )}
          {view && (
            <ToggleRow
              label="Replace with the current map"
              detail="Its position, filters and colours"
              value={replace}
              onChange={setReplace}
            />
          )}
        </Card>
      )}
      {!!form.problem && <Notice tone="alarm" text={form.problem} />}
      {view && deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${view.name}?`}
          message={
            view.shared ? 'It goes for everyone in the organisation.' : 'Your sites and devices stay as they are.'
          }
          confirmLabel="Delete view"
          onConfirm={() => removeView(view).then(onClose)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Dialog>
  );
}
