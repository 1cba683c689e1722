import { useState, type ReactNode } from 'react';

import { FormConverted, FormDateTime, FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { SharedWithYouScreen } from '@/components/NotAllowedScreen';
import { MissingScreen } from '@/components/ReadView';
import { RecipientFields } from '@/components/rules/RecipientFields';
import { useDefaultPolicy } from '@/components/rules/useDefaultPolicy';
import { Card } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import { isStopped, planCalculations, type PlannedCalculation } from '@/domain/calculations/plan';
import type { CalculationType } from '@/domain/calculations/schemas';
import { offeredCalculations } from '@/domain/calculations/suggest';
import { CALCULATION_TYPES } from '@/domain/calculations/types';
import { WATER_SHORTAGE } from '@/domain/devices/builtInTemplates';
import { applyChanges } from '@/domain/devices/changes';
import { withWholeChannels } from '@/domain/devices/channelChanges';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import type { Site } from '@/domain/sites/schemas';
import { toIso } from '@/domain/time';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useUnits } from '@/hooks/useSession';
import { serverNow } from '@/store/server/clock';

import { deviceChanges, draftChannel, waitingTankLevel } from './draft';
import {
  calculationFormSchema,
  calculationOf,
  ratingValues,
  setValues,
  startingValues,
  typedUnits,
  valuesForType,
  type CalculationForm,
  type CalculationValues,
} from './form';
import { InputFields } from './InputFields';
import { Preview } from './Preview';
import { saveCalculation } from './save';
import { SettingFields } from './SettingFields';
import { TypeChooser } from './TypeChooser';
import { useInputs, type Inputs } from './useInputs';

const NEED_ELEVATION: CalculationType[] = ['wet_bulb', 'delta_t', 'et0'];

const START_OPTIONS = [
  { value: false, label: 'The first reading', detail: 'All of the history is worked out with these settings' },
  { value: true, label: 'A date', detail: 'As when the sensor was moved. Earlier values stay as they are' },
];

function AppliesFrom({ form, from }: { form: CalculationForm; from: string | null }): ReactNode {
  return (
    <>
      <Select
        label="Applies from"
        hint="The readings as sent are kept."
        options={START_OPTIONS}
        value={from !== null}
        onChange={(isDated) => setValues(form, { from: isDated ? toIso(serverNow()) : null })}
      />
      {from !== null && <FormDateTime form={form} name="from" label="Starting" />}
    </>
  );
}

/** The calculation as the server would run it. Undefined while a field is missing or wrong. */
function planOf(
  values: CalculationValues,
  device: DeviceProfile,
  inputs: Inputs,
  target?: ChannelSpec,
): PlannedCalculation | undefined {
  const calculation = calculationOf(values, inputs.find, target);
  if (Array.isArray(calculation)) return undefined;
  const output = { ...values, calculation };
  const draft = draftChannel(output, device.channels, target);
  const { channels } = applyChanges(device, withWholeChannels(device.channels, deviceChanges(output, draft)));
  return planCalculations(channels, inputs.others).findLast(({ channel }) => channel.key === draft.key);
}

function isRiverGauge({ channels }: DeviceProfile, site: Site): boolean {
  return site.use === 'environmental' && channels.some(({ quantity }) => quantity === 'water_level');
}

interface EditorProps {
  device: DeviceProfile;
  site: Site;
  edited: ChannelSpec | undefined;
  type: CalculationType;
}

function Editor({ device, site, edited, type }: EditorProps): ReactNode {
  const navigation = useAppNavigation();
  const inputs = useInputs(device, edited);
  const state = useEntity('states', device.id);
  const [waitingLevel] = useState(() => waitingTankLevel(device, state));
  const [chosenPolicy, setPolicy] = useState<NotificationPolicy>();
  const defaultPolicy = useDefaultPolicy();
  const policy = chosenPolicy ?? defaultPolicy;
  const targetOf = (values: CalculationValues): ChannelSpec | undefined =>
    edited ?? (values.type === 'tank' && values.inputs.value !== waitingLevel?.key ? waitingLevel : undefined);
  // A level that the device has already brings its rules with it.
  const offersAlarm = (values: CalculationValues): boolean =>
    values.type === 'tank' && !edited && !device.channels.some(({ quantity }) => quantity === 'tank_level');

  const system = useUnits();
  const [start] = useState(() => ({
    ...startingValues(type, device.channels, edited),
    ...(type === 'table' && !edited && isRiverGauge(device, site) && ratingValues(system)),
  }));
  const form = useAppForm(calculationFormSchema(inputs.find, edited), start, async (output) => {
    const alarmPolicy = offersAlarm(output) && output.adds_alarm ? policy : undefined;
    await saveCalculation(output, { device, site, target: targetOf(output), alarmPolicy });
    navigation.goBack();
  });
  const values = form.watch();
  const planned = planOf(values, device, inputs, targetOf(values));
  const chosen = Object.values(values.inputs).flatMap((reference) => inputs.find(reference) ?? []);
  const inputUnit = Object.values(typedUnits(values, edited)).at(0) ?? chosen.at(0)?.unit;

  function chooseType(next: CalculationType): void {
    if (values.is_rating && !edited) setValues(form, { is_rating: false, quantity: null, unit: '' });
    setValues(
      form,
      valuesForType(
        next,
        inputs.own.map(({ channel }) => channel),
      ),
    );
  }
  return (
    <FormScreen form={form} title={edited ? 'Edit calculated channel' : 'Add calculated channel'}>
      <TypeChooser value={values.type} onChange={chooseType} />
      <Preview
        device={device}
        site={site}
        values={values}
        inputs={chosen}
        bound={planned && !isStopped(planned) ? planned : undefined}
        problem={planned && isStopped(planned) ? planned.problem.message : undefined}
      />
      <InputFields form={form} values={values} inputs={inputs} />
      <SettingFields form={form} values={values} inputs={inputs} inputUnit={inputUnit} />
      {NEED_ELEVATION.includes(values.type) && typeof site.elevation_m !== 'number' && (
        <FormConverted
          form={form}
          name="elevation_m"
          label="Elevation of the site"
          storedIn="m"
          placeholder="Sea level"
          hint="It gives the air pressure. A rough figure is enough."
        />
      )}
      <FormText form={form} name="label" label="Name" />
      <AppliesFrom form={form} from={values.from} />
      {offersAlarm(values) && (
        <>
          <Card flush>
            <ToggleRow
              label={`Add the rule “${WATER_SHORTAGE.name}”`}
              detail={`An alarm when it stays below ${WATER_SHORTAGE.threshold} %`}
              value={values.adds_alarm}
              onChange={(addsAlarm) => setValues(form, { adds_alarm: addsAlarm })}
            />
          </Card>
          {values.adds_alarm && <RecipientFields value={policy} onChange={setPolicy} siteId={site.id} />}
        </>
      )}
    </FormScreen>
  );
}

/** Keeps to the device as it was on opening, since the edit shows in the estate before the server has answered. */
function OpenedEditor({
  device,
  site,
  params,
}: Pick<EditorProps, 'device' | 'site'> & { params: { channel?: string; type?: string } }): ReactNode {
  const [opened] = useState(device);
  const edited = opened.channels.find(({ key, calculation }) => key === params.channel && calculation);
  if (params.channel && !edited) return <MissingScreen thing="Calculated channel" />;
  const asked = (Object.keys(CALCULATION_TYPES) as CalculationType[]).find((type) => type === params.type);
  return (
    <Editor
      device={opened}
      site={site}
      edited={edited}
      type={asked ?? offeredCalculations(opened.channels).at(0) ?? (isRiverGauge(opened, site) ? 'table' : 'tank')}
    />
  );
}

export function CalculationEditorScreen({ route: { params } }: ScreenProps<'CalculationEditor'>): ReactNode {
  const device = useEntity('devices', params.id);
  const site = useEntity('sites', device?.site_id);
  if (!device || !site) return <MissingScreen thing="Device" />;
  if (site.shared_by) return <SharedWithYouScreen sharedBy={site.shared_by} />;
  return <OpenedEditor key={device.id + params.channel} device={device} site={site} params={params} />;
}
