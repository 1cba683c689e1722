import { useState, type ReactNode } from 'react';

import { FormSelect, FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ReadView } from '@/components/ReadView';
import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { deleteLayer, getLayer, updateLayer } from '@/domain/layers/calls';
import type { Layer } from '@/domain/layers/schemas';
import { changesBetween } from '@/domain/patches';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { useRead } from '@/hooks/useRead';
import { submitChange, submitRemoval } from '@/store/queue/listed';

import { describeLayer } from './describe';
import { LayerMap } from './LayerMap';
import { PlanPlacer } from './PlanPlacer';
import { useSiteField } from './useSiteField';

export function LayerEditorScreen({ route: { params } }: ScreenProps<'LayerEditor'>): ReactNode {
  const read = useRead(getLayer, { params }, { cache: true });
  if (read.data) return <LayerForm key={params.id} layer={read.data} />;
  return (
    <Screen title="Map layer">
      <ReadView read={read}>{() => null}</ReadView>
    </Screen>
  );
}

function LayerForm({ layer }: { layer: Layer }): ReactNode {
  const navigation = useAppNavigation();
  const [deleting, setDeleting] = useState(false);
  const values = { ...layer, corners: layer.corners ?? undefined };
  const form = useEditForm(updateLayer.body, layer, values, async (fields, original) => {
    await submitChange(updateLayer, layer.id, changesBetween(original, fields), `Change the layer ${layer.name}`);
    navigation.popTo('MapLayers');
  });
  const [corners, attribution = '', siteId = layer.site_id] = form.watch(['corners', 'attribution', 'site_id']);
  const siteField = useSiteField(layer.kind === 'plan');

  async function remove(): Promise<void> {
    form.reset();
    await submitRemoval(deleteLayer, layer.id, `Delete the layer ${layer.name}`);
    navigation.popTo('MapLayers');
  }

  return (
    <FormScreen
      title={layer.name}
      form={form}
      actions={<IconButton icon="trash-can-outline" label="Delete layer" onPress={() => setDeleting(true)} />}
    >
      <Text variant="caption" colour="muted">
        {describeLayer(layer)}
      </Text>
      {corners ? (
        <PlanPlacer
          layer={{ ...layer, attribution, site_id: siteId }}
          corners={corners}
          error={form.formState.errors.corners?.message}
          onChange={(moved) => form.setValue('corners', moved, { shouldDirty: true, shouldValidate: true })}
          onChangeSite={(id) => form.setValue('site_id', id, { shouldDirty: true })}
        />
      ) : (
        <LayerMap layer={{ ...layer, attribution }} />
      )}
      <FormText form={form} name="name" label="Name" />
      <FormSelect form={form} name="site_id" {...siteField} />
      <FormText
        form={form}
        name="attribution"
        label="Credit"
        hint="Shown in the corner of the map. Many map licences ask for it."
      />
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${layer.name}?`}
          message="It leaves the map for every member. To get it back, upload the file again."
          confirmLabel="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
