import { useState, type ReactNode } from 'react';

import { describeTrigger } from '@/domain/alerts/describe';
import { SEVERITY_TONES } from '@/domain/alerts/schemas';
import type { ChannelDraft } from '@/domain/devices/channels';
import { templateRuleSchema, type TemplateRule } from '@/domain/devices/templates';
import { useUnits } from '@/hooks/useSession';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Card } from '../ui/Layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { TONE_ICONS } from '../ui/States';
import { OnlyWhileFields } from './OnlyWhileFields';
import { TriggerFields } from './TriggerFields';

interface RuleDialogProps {
  rule: TemplateRule;
  channels: ChannelDraft[];
  /** With the rule as edited, or with none to leave it out. */
  onDone(...rules: TemplateRule[]): void;
}

function RuleDialog({ rule, channels, onDone }: RuleDialogProps): ReactNode {
  const [draft, setDraft] = useState(rule);
  const { data: valid, error } = templateRuleSchema.safeParse(draft);
  const errors = Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], { message }]) ?? []);
  const footer = (
    <>
      <Button fill kind="secondary" label="Leave out" onPress={() => onDone()} />
      <Button fill label="Done" disabled={!valid} onPress={() => valid && onDone(valid)} />
    </>
  );
  return (
    <Dialog title={rule.name} onClose={() => onDone(valid ?? rule)} footer={footer}>
      <TriggerFields<TemplateRule>
        value={draft}
        measure={channels.find(({ key }) => key === rule.channel)}
        errors={errors}
        onChange={setDraft}
        onlyWhileFields={
          <OnlyWhileFields
            choices={channels
              .filter(({ key }) => key !== rule.channel)
              .map((watched) => ({ id: watched.key, watched }))}
            chosenId={draft.only_while?.channel}
            test={draft.only_while}
            error={errors.only_while?.message}
            onChange={(choice) => setDraft({ ...draft, only_while: choice && { channel: choice.id, ...choice.test } })}
          />
        }
      />
    </Dialog>
  );
}

interface TemplateRulesProps {
  channels: ChannelDraft[];
  rules: TemplateRule[];
  onChange(rules: TemplateRule[]): void;
}

/** The rules that a template brings, each to be edited or left out before it is saved. */
export function TemplateRules({ channels, rules, onChange }: TemplateRulesProps): ReactNode {
  const units = useUnits();
  const [edited, setEdited] = useState<number>();
  const channelOf = (key?: string | null): ChannelDraft | undefined => channels.find((channel) => channel.key === key);
  function replaceEdited(...replacement: TemplateRule[]): void {
    onChange(rules.flatMap((rule, index) => (index === edited ? replacement : rule)));
    setEdited(undefined);
  }
  return (
    <Card flush>
      {rules.length === 0 && <ListRow title="No rules" detail="Rules can be added later, on the device." />}
      {rules.map((rule, index) => (
        <ListRow
          key={index}
          leading={<IconTile name={TONE_ICONS[SEVERITY_TONES[rule.severity]]} colour={SEVERITY_TONES[rule.severity]} />}
          title={rule.name}
          detail={describeTrigger(rule, channelOf(rule.channel), units, channelOf(rule.only_while?.channel))}
          trailing={<Icon name="pencil" size={18} colour="muted" />}
          onPress={() => setEdited(index)}
        />
      ))}
      {edited !== undefined && <RuleDialog rule={rules[edited]} channels={channels} onDone={replaceEdited} />}
    </Card>
  );
}
