import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import { RecipientFields } from '@/components/rules/RecipientFields';
import { TemplateRules } from '@/components/rules/TemplateRules';
import { useDefaultPolicy } from '@/components/rules/useDefaultPolicy';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/Select';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import type { Template } from '@/domain/devices/templates';
import type { Position } from '@/domain/devices/view';
import type { Site } from '@/domain/sites/schemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { revealOnMap } from '@/store/map/reveal';
import { afterRuleSaved } from '@/store/platform/push';
import { addDevice } from '@/store/writes/deviceKeys';
import { newId } from '@/store/writes/ids';

import { BasicFields, FurtherFields } from './DeviceFields';
import { AS_TYPED, deviceFormSchema } from './form';
import { TankSensorFields } from './TankSensorFields';
import { TemplateChooser } from './TemplateChooser';

const EMPTY = { name: '', lat: null, lon: null, external_id: '', tags: [], group_ids: [], channels: [], rules: [] };

export function NewDeviceForm({
  site,
  position,
}: {
  site: Site | undefined;
  position: Position | undefined;
}): ReactNode {
  const navigation = useAppNavigation();
  const [id] = useState(newId);
  const [template, setTemplate] = useState<Template>();
  const [expanded, setExpanded] = useState(false);
  const [chosenPolicy, setPolicy] = useState<NotificationPolicy>();
  const defaultPolicy = useDefaultPolicy();
  const policy = chosenPolicy ?? defaultPolicy;

  const form = useAppForm(deviceFormSchema, { ...EMPTY, ...position, site_id: site?.id }, async (values) => {
    await addDevice({ ...values, id, audience: policy, template_id: template?.id });
    if (values.rules.length > 0) void afterRuleSaved(policy);
    revealOnMap({ kind: 'device', id });
    navigation.replace('DeviceKey', { id });
  });
  const [siteId, channels, rules] = useWatch({ control: form.control, name: ['site_id', 'channels', 'rules'] });

  function adopt(chosen: Template): void {
    for (const field of ['type', 'expected_interval_s', 'channels', 'rules'] as const)
      form.setValue(field, chosen[field]);
    setExpanded(expanded || chosen.channels.length === 0);
    setTemplate(chosen);
  }

  if (!template) return <TemplateChooser site={site} onChoose={adopt} />;
  return (
    <FormScreen title="Add device" form={form} submitLabel="Add device">
      <PickerField label="Template" text={template.name} onPress={() => setTemplate(undefined)} />
      <BasicFields form={form} />
      <TankSensorFields form={form} />
      {expanded ? (
        <FurtherFields form={form} />
      ) : (
        <Card flush>
          <ListRow
            title="Channels, groups and tags"
            detail={channels.map(({ label, unit }) => (unit ? `${label} (${unit})` : label)).join(', ')}
            onPress={() => setExpanded(true)}
          />
        </Card>
      )}
      <SectionHeader title="Alert rules" />
      <TemplateRules
        channels={channels}
        rules={rules}
        onChange={(edited) => form.setValue('rules', edited, AS_TYPED)}
      />
      {rules.length > 0 && <RecipientFields value={policy} onChange={setPolicy} siteId={siteId} />}
    </FormScreen>
  );
}
