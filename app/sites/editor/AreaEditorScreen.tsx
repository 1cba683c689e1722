import { round } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormSelect, FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { HealthLabel } from '@/components/HealthBar';
import { PreviewMap } from '@/components/map/PreviewMap';
import { SharedWithYouScreen } from '@/components/NotAllowedScreen';
import { useSiteOptions } from '@/components/options';
import { MissingScreen } from '@/components/ReadView';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { NumberField } from '@/components/ui/TextField';
import { countOf, formatHectares } from '@/domain/measures/format';
import { convertValue } from '@/domain/measures/units';
import { changesBetween } from '@/domain/patches';
import { shapeOf } from '@/domain/sites/geometry';
import { areaSchema, circleSchema, type Area, type Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useCounts } from '@/hooks/useRollups';
import { useUnits } from '@/hooks/useSession';
import { changeArea, removeArea } from '@/store/writes/sites';

import { DeleteDialog } from '../shared/DeleteDialog';
import { useShowOnMap } from '../shared/opening';

const formSchema = areaSchema
  .pick({ name: true, purpose: true, site_id: true })
  .extend({ radius_m: circleSchema.shape.radius_m.optional() });

function AreaForm({ area, site }: { area: Area; site: Site }): ReactNode {
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  const units = useUnits();
  const counts = useCounts('area', area.id);
  const sites = useSiteOptions();
  const [deleting, setDeleting] = useState(false);
  const [start] = useState({
    name: area.name,
    purpose: area.purpose,
    site_id: area.site_id,
    radius_m: area.circle?.radius_m,
  });
  const form = useAppForm(formSchema, start, async (values) => {
    const { radius_m: changedRadius, ...changes } = changesBetween(start, values);
    await changeArea(
      area,
      area.circle && changedRadius ? { ...changes, circle: { ...area.circle, radius_m: changedRadius } } : changes,
    );
    navigation.goBack();
  });
  const { field: radius, fieldState } = useController({ control: form.control, name: 'radius_m' });
  const preview = useMemo(
    () => [
      { ...area, ...shapeOf({ circle: circleSchema.safeParse({ ...area.circle, radius_m: radius.value }).data }) },
    ],
    [area, radius.value],
  );
  const { areaWord, purposeLabel } = USES[site.use];
  const lengthUnit = units === 'us' ? 'ft' : 'm';
  const inAMetre = convertValue(1, 'length', 'm', lengthUnit) ?? 1;
  return (
    <FormScreen
      form={{ ...form, unsaved: form.unsaved && !deleting }}
      title={`Edit ${areaWord}`}
      actions={<IconButton icon="delete-outline" label={`Delete ${areaWord}`} onPress={() => setDeleting(true)} />}
    >
      <PreviewMap areas={preview} height={200} />
      <Card flush>
        <ListRow
          icon="map-outline"
          title={`${formatHectares(preview[0].hectares, units)} · ${countOf(counts.total, 'device')}`}
          detail="Show on map"
          trailing={counts.total > 0 ? <HealthLabel counts={counts} /> : undefined}
          onPress={() => showOnMap({ areaId: area.id })}
        />
        <ListRow
          icon="vector-polyline-edit"
          title="Change its boundary"
          detail="On the map"
          onPress={() => showOnMap({ drawAreaIn: site.id, areaId: area.id })}
        />
      </Card>
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormText form={form} name="purpose" label={purposeLabel} placeholder="Optional" />
      {area.circle && (
        <NumberField
          label="Radius"
          unit={lengthUnit}
          error={fieldState.error?.message}
          value={radius.value && round(radius.value * inAMetre, 2)}
          onChange={(length) => radius.onChange(length && length / inAMetre)}
        />
      )}
      {sites.length > 1 && (
        <FormSelect
          form={form}
          name="site_id"
          label="Site"
          options={sites}
          hint={`It holds those of the site's devices that stand inside it.`}
        />
      )}
      {deleting && (
        <DeleteDialog
          name={area.name}
          message="Its devices stay where they are."
          onDelete={() => removeArea(area)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

export function AreaEditorScreen({ route }: ScreenProps<'AreaEditor'>): ReactNode {
  const area = useEntity('areas', route.params.id);
  const site = useEntity('sites', area?.site_id);
  if (site?.shared_by) return <SharedWithYouScreen sharedBy={site.shared_by} />;
  return area && site ? <AreaForm key={area.id} area={area} site={site} /> : <MissingScreen thing="Area" />;
}
