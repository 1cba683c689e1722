import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { FormConverted, FormSelect, FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { SharedWithYouScreen } from '@/components/NotAllowedScreen';
import { USE_OPTIONS } from '@/components/options';
import { MissingScreen } from '@/components/ReadView';
import { TimeZoneSelect } from '@/components/TimeZoneSelect';
import { Button } from '@/components/ui/Button';
import { midSentence } from '@/domain/alerts/describe';
import { changesBetween } from '@/domain/patches';
import { formatPosition, parsePosition } from '@/domain/sites/coordinates';
import { FIGURES } from '@/domain/sites/figures/specs';
import { siteSchema, type Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { revealOnMap } from '@/store/map/reveal';
import { addSite, changeSite } from '@/store/writes/sites';

import { useShowAdded } from '../shared/opening';
import { ProjectField } from './ProjectField';
import { SeasonStartField } from './SeasonStartField';
import { SitePositionField } from './SitePositionField';

const typedPosition = z
  .string()
  .transform(parsePosition)
  .pipe(
    z.object(
      siteSchema.pick({ lat: true, lon: true }).shape,
      'Enter latitude and then longitude, like -34.18, 142.16, or tap the map',
    ),
  );

const formSchema = siteSchema
  .omit({ id: true, org_id: true, shared_by: true, lat: true, lon: true })
  .partial({ timezone: true })
  .extend({ position: typedPosition })
  .transform(({ position, ...fields }) => ({ ...fields, ...position }));

function startingValues(site: Site | undefined, position: string): z.input<typeof formSchema> {
  if (!site)
    return {
      name: '',
      use: 'agriculture',
      position,
      location_label: '',
      project_id: null,
      timezone: undefined,
      notes: '',
      external_id: null,
    };
  return { ...site, position: formatPosition(site) };
}

function SiteForm({ site, position: startAt }: { site: Site | undefined; position: string }): ReactNode {
  const navigation = useAppNavigation();
  const showAdded = useShowAdded('sites');
  const [start] = useState(() => startingValues(site, startAt));
  const [showsAll, setShowsAll] = useState(site !== undefined);
  const form = useAppForm(formSchema, start, async (values) => {
    if (!site) {
      const id = await addSite(values);
      revealOnMap({ kind: 'site', id });
      return showAdded(id);
    }
    await changeSite(site, changesBetween(formSchema.safeParse(start).data ?? {}, values, [['lat', 'lon']]));
    navigation.goBack();
  });
  const position = useController({ control: form.control, name: 'position' });
  const project = useController({ control: form.control, name: 'project_id' });
  const zone = useController({ control: form.control, name: 'timezone' });
  const season = useController({ control: form.control, name: 'season_start' });
  const figureNames = USES[form.watch('use')].figures.map((id) => midSentence(FIGURES[id].label));
  return (
    <FormScreen form={form} title={site ? 'Edit site' : 'Add site'}>
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormSelect
        form={form}
        name="use"
        label="Use"
        options={USE_OPTIONS}
        hint={`Key figures: ${figureNames.join(', ')}.`}
      />
      <SitePositionField
        value={position.field.value}
        error={position.fieldState.error?.message}
        onChange={position.field.onChange}
      />
      <FormText
        form={form}
        name="location_label"
        label="Location"
        placeholder="Town or district (optional)"
        autoCapitalize="words"
      />
      <ProjectField
        value={project.field.value}
        error={project.fieldState.error?.message}
        onChange={project.field.onChange}
      />
      {showsAll ? (
        <>
          <TimeZoneSelect
            hint="Decides when “today” begins at this site. It follows the position, unless you choose another."
            placeholder="From the position"
            error={zone.fieldState.error?.message}
            value={zone.field.value}
            onChange={zone.field.onChange}
          />
          <FormConverted
            form={form}
            name="elevation_m"
            label="Elevation"
            storedIn="m"
            hint="For reference ET, wet bulb and Delta T."
          />
          <SeasonStartField value={season.field.value ?? null} onChange={season.field.onChange} />
          {USES[form.watch('use')].seasonFigures.length > 0 && (
            <FormConverted
              form={form}
              name="water_allocation_m3"
              label="Water allocation"
              storedIn="m³"
              hint="For one season. Today shows how much of it has been used."
            />
          )}
          <FormText
            form={form}
            name="notes"
            label="Notes"
            multiline
            hint="Gate, access, whom to call. Other organisations never see them."
          />
          <FormText
            form={form}
            name="external_id"
            label="External id"
            autoCapitalize="none"
            hint="Its id in your own records. An import updates the site that has it."
          />
        </>
      ) : (
        <Button kind="quiet" icon="chevron-down" label="Season, time zone and more" onPress={() => setShowsAll(true)} />
      )}
    </FormScreen>
  );
}

export function SiteEditorScreen({ route }: ScreenProps<'SiteEditor'>): ReactNode {
  const { id, lat, lon } = route.params ?? {};
  const site = useEntity('sites', id);
  if (site?.shared_by) return <SharedWithYouScreen sharedBy={site.shared_by} />;
  if (id && !site) return <MissingScreen thing="Site" />;
  const startAt = parsePosition(`${lat}, ${lon}`);
  return <SiteForm key={id} site={site} position={startAt ? formatPosition(startAt) : ''} />;
}
