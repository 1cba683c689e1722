import { sortBy, uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { QUANTITY_OPTIONS } from '@/components/options';
import { MissingScreen, ReadView } from '@/components/ReadView';
import { OnlyWhileFields } from '@/components/rules/OnlyWhileFields';
import { RecipientFields } from '@/components/rules/RecipientFields';
import { RuleSummary } from '@/components/rules/RuleSummary';
import { TriggerFields } from '@/components/rules/TriggerFields';
import { useDefaultPolicy } from '@/components/rules/useDefaultPolicy';
import { IconButton } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Choices';
import { Card } from '@/components/ui/Layout';
import { SectionHeader, ToggleRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { checkClearThreshold } from '@/domain/alerts/clearing';
import { defaultRuleName } from '@/domain/alerts/describe';
import { notificationPolicySchema, triggerSchema } from '@/domain/alerts/schemas';
import { STATE_THRESHOLD } from '@/domain/alerts/thresholds';
import { textField } from '@/domain/fields';
import { getGroupRule } from '@/domain/groups/calls';
import { watchedBy } from '@/domain/groups/rules';
import { groupRuleSchema, type Group, type GroupRule } from '@/domain/groups/schemas';
import { countMakes } from '@/domain/groups/table';
import { countOf } from '@/domain/measures/format';
import { QUANTITIES, type Quantity } from '@/domain/measures/quantities';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { useEntity } from '@/hooks/useEstate';
import { useRead } from '@/hooks/useRead';
import { useUnits } from '@/hooks/useSession';
import { rollups } from '@/store/estate/rollups';
import { removeGroupRule, saveGroupRule } from '@/store/writes/groups';

import { DeleteDialog } from '../sites/shared/DeleteDialog';
import { CoverageNotice } from './CoverageNotice';
import { useCoverage, useGroupRules } from './useGroupRules';

const formSchema = z.object({
  trigger: triggerSchema
    .extend({ name: textField(120), only_while: groupRuleSchema.shape.only_while })
    .superRefine(checkClearThreshold),
  /** Null until it is edited, as the default changes once the senders are known. */
  policy: notificationPolicySchema.nullable(),
  setting: groupRuleSchema.pick({ quantity: true, unit: true, enabled: true }),
});

/** What most members measure comes first. */
function quantityOptions(groupId: string): Option<Quantity>[] {
  const counts: Partial<Record<Quantity, number>> = {};
  for (const [channels, count] of countMakes(rollups.group(groupId).devices))
    for (const measured of uniq(channels.flatMap(({ quantity }) => quantity ?? [])))
      counts[measured] = (counts[measured] ?? 0) + count;
  return sortBy(QUANTITY_OPTIONS, [({ value }) => -(counts[value] ?? 0)]).map((option) => ({
    ...option,
    detail: countOf(counts[option.value] ?? 0, 'member'),
  }));
}

const blankThreshold = (quantity: Quantity): number => (QUANTITIES[quantity].kind === 'state' ? STATE_THRESHOLD : NaN);

function RuleForm({ group, rule }: { group: Group; rule: GroupRule | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const units = useUnits();
  const defaultPolicy = useDefaultPolicy();
  const [deleting, setDeleting] = useState(false);
  const [quantities] = useState(() => quantityOptions(group.id));
  const commonest = quantities[0].value;
  const start: z.input<typeof formSchema> = {
    trigger: rule
      ? { ...rule, name: rule.name === defaultRuleName(rule, watchedBy(rule)) ? '' : rule.name }
      : {
          name: '',
          condition: 'below',
          threshold: blankThreshold(commonest),
          duration_s: 0,
          severity: 'warning',
        },
    policy: rule ?? null,
    setting: rule?.quantity
      ? rule
      : { quantity: commonest, unit: QUANTITIES[commonest][units], enabled: rule?.enabled ?? true },
  };
  const form = useEditForm(formSchema, rule, start, async ({ trigger, policy, setting }, original) => {
    const name = trigger.name || defaultRuleName(trigger, watchedBy(setting));
    await saveGroupRule({ ...trigger, ...(policy ?? defaultPolicy), ...setting, name, group_id: group.id }, original);
    navigation.goBack();
  });
  const { field: trigger } = useController({ control: form.control, name: 'trigger' });
  const { field: policy } = useController({ control: form.control, name: 'policy' });
  const { field: setting } = useController({ control: form.control, name: 'setting' });
  const { condition, follows_mark, only_while: onlyWhile } = trigger.value;
  const coverage = useCoverage(group.id, { ...setting.value, condition, follows_mark, only_while: onlyWhile });
  const watched = watchedBy(setting.value);
  const inUnit = (quantity: Quantity): { quantity: Quantity; unit: string } => ({
    quantity,
    unit: onlyWhile?.quantity === quantity ? onlyWhile.unit : QUANTITIES[quantity][units],
  });

  function changeQuantity(quantity: Quantity): void {
    if (quantity === setting.value.quantity) return;
    setting.onChange({ ...setting.value, quantity, unit: QUANTITIES[quantity][units] });
    trigger.onChange({
      ...trigger.value,
      threshold: blankThreshold(quantity),
      clear_threshold: null,
      follows_mark: null,
      only_while: onlyWhile?.quantity === quantity ? null : onlyWhile,
    });
  }

  return (
    <FormScreen
      form={{ ...form, unsaved: form.unsaved && !deleting }}
      title={`Rule for ${group.name}`}
      actions={rule && <IconButton icon="delete-outline" label="Delete rule" onPress={() => setDeleting(true)} />}
    >
      <RuleSummary
        title="On each member"
        trigger={trigger.value}
        watched={watched}
        other={watchedBy(onlyWhile)}
        policy={policy.value ?? defaultPolicy}
      />
      <TriggerFields
        value={trigger.value}
        onChange={trigger.onChange}
        measure={watched}
        hasOwnMarks
        errors={form.formState.errors.trigger}
        defaultName={defaultRuleName(trigger.value, watched)}
        onlyWhileFields={
          <OnlyWhileFields
            choices={quantities
              .filter(({ value }) => value !== setting.value.quantity)
              .map(({ value }) => ({ id: value, watched: watchedBy(inUnit(value)) }))}
            chosenId={onlyWhile?.quantity}
            test={onlyWhile}
            error={form.formState.errors.trigger?.only_while?.threshold?.message}
            onChange={(choice) =>
              trigger.onChange({ ...trigger.value, only_while: choice && { ...inUnit(choice.id), ...choice.test } })
            }
          />
        }
      >
        <Select
          label="Quantity"
          options={quantities}
          value={setting.value.quantity ?? undefined}
          onChange={changeQuantity}
        />
        <CoverageNotice {...coverage} />
      </TriggerFields>
      {condition === 'offline' && coverage.unfit.length > 0 && <CoverageNotice {...coverage} />}
      <SectionHeader title="Who is told" />
      <RecipientFields value={policy.value ?? defaultPolicy} onChange={policy.onChange} />
      {rule && (
        <Card flush>
          <ToggleRow
            label="Enabled"
            value={setting.value.enabled}
            onChange={(enabled) => setting.onChange({ ...setting.value, enabled })}
          />
        </Card>
      )}
      {rule && deleting && (
        <DeleteDialog
          name={rule.name}
          message="Every member loses it, and its open alerts are closed."
          onDelete={() => removeGroupRule(rule)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

export function GroupRuleEditorScreen({ route }: ScreenProps<'GroupRuleEditor'>): ReactNode {
  const { id, groupId } = route.params ?? {};
  // A device's copy of the rule knows the rule, but not its group.
  const lookUp = useRead(getGroupRule, id && !groupId ? { params: { id } } : null, { cache: true });
  const group = useEntity('groups', groupId ?? lookUp.data?.group_id);
  const { rules, read } = useGroupRules(group?.id);
  const rule = rules.find((each) => each.id === id);
  const awaited = group ? read : lookUp;
  if (group && (rule || !id)) return <RuleForm key={id} group={group} rule={rule} />;
  if (awaited.data || !id || (groupId && !group)) return <MissingScreen thing="Rule" />;
  return (
    <Screen title="Rule">
      <ReadView read={awaited}>{() => null}</ReadView>
    </Screen>
  );
}
