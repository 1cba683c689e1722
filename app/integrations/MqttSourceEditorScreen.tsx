import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Select } from '@/components/ui/Select';
import { WithSaved } from '@/components/WithSaved';
import {
  createMqttSource,
  MQTT_FORMAT_NAMES,
  MQTT_FORMATS,
  newMqttSourceSchema,
  updateMqttSource,
  type MqttFormat,
  type MqttSource,
} from '@/domain/integrations/mqttSources';
import { nameOrHost } from '@/domain/integrations/naming';
import { changesBetween } from '@/domain/patches';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { submitChange, submitNew } from '@/store/queue/listed';
import { newId } from '@/store/writes/ids';

import { AS_TYPED } from './fields';
import { MQTT_SOURCE } from './mqttSources';

const FORMAT_OPTIONS = MQTT_FORMAT_NAMES.map((value) => ({
  value,
  label: MQTT_FORMATS[value].label,
  detail: value === 'json' ? 'Tasmota, Zigbee2MQTT, rtl_433, WeeWX or your own' : 'LoRaWAN',
}));

const TOPIC_HINTS: Record<MqttFormat, string> = {
  json: 'Write {id} where the topic names the device, as in tele/{id}/SENSOR or zigbee2mqtt/{id}.',
  chirpstack: 'Set qos = 1 in ChirpStack’s MQTT integration, so that uplinks wait while Lapwing is away.',
  'things-stack': 'The console shows the address, username and password under Integrations, MQTT.',
};

const BLANK = { name: '', url: '', username: '', format: 'json', topic: MQTT_FORMATS.json.usualTopic } as const;

function MqttSourceForm({ source }: { source?: MqttSource }): ReactNode {
  const navigation = useAppNavigation();
  const defaults = { ...(source ?? BLANK), password: '' };
  const form = useEditForm(newMqttSourceSchema, defaults, defaults, async ({ id = newId(), ...fields }, original) => {
    const body = { ...fields, name: nameOrHost(fields) };
    const label = `Save MQTT source ${body.name}`;
    if (source) {
      const noLogin = !body.username && original.username && { password: body.password };
      await submitChange(
        updateMqttSource,
        id,
        { ...changesBetween(original, body, [['format', 'topic']]), ...noLogin },
        label,
      );
      navigation.goBack();
    } else {
      await submitNew(createMqttSource, { ...body, id }, label);
      navigation.replace('MqttSource', { id });
    }
  });
  const { field } = useController({ control: form.control, name: 'format' });
  const format = field.value ?? 'json';

  function changeFormat(chosen: MqttFormat): void {
    if (form.getValues('topic') === MQTT_FORMATS[format].usualTopic)
      form.setValue('topic', MQTT_FORMATS[chosen].usualTopic);
    field.onChange(chosen);
  }

  return (
    <FormScreen form={form} title={source ? 'Edit MQTT source' : 'Add MQTT source'}>
      <FormText
        form={form}
        name="url"
        label="Broker"
        placeholder="mqtt://192.168.1.20:1883"
        inputMode="url"
        {...AS_TYPED}
      />
      <FormText form={form} name="username" label="Username" hint="If the broker asks for one" {...AS_TYPED} />
      <FormText
        form={form}
        name="password"
        label="Password"
        hint={source?.has_password ? 'Leave it empty to keep the present one.' : undefined}
        secureTextEntry
        {...AS_TYPED}
        autoComplete="new-password"
      />
      <Select label="Messages" options={FORMAT_OPTIONS} value={format} onChange={changeFormat} />
      <FormText form={form} name="topic" label="Topic" hint={TOPIC_HINTS[format]} {...AS_TYPED} />
      <FormText form={form} name="name" label="Name" hint="Optional" />
    </FormScreen>
  );
}

export function MqttSourceEditorScreen({ route: { params } }: ScreenProps<'MqttSourceEditor'>): ReactNode {
  if (!params?.id) return <MqttSourceForm />;
  return (
    <WithSaved kind={MQTT_SOURCE} id={params.id}>
      {(source) => <MqttSourceForm source={source} />}
    </WithSaved>
  );
}
