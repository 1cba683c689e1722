import { useMemo, useState, type ReactNode } from 'react';

import { MissingScreen } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { openQuestions, questionsSignature, type Answer, type Question } from '@/domain/devices/questions';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity, useEstate } from '@/hooks/useEstate';
import { answerQuestions } from '@/store/writes/questions';

import { FieldChoices } from './FieldChoices';

/** The organisation's other devices that ask exactly the same. */
function useDevicesAlike(id: string, questions: Question[]): DeviceProfile[] {
  const estate = useEstate('devices', 'states', 'sites');
  const signature = questionsSignature(questions);
  return useMemo(
    () =>
      [...estate.devices.values()].filter(
        (other) =>
          other.id !== id &&
          !estate.sites.get(other.site_id)?.shared_by &&
          questionsSignature(openQuestions(other.channels, estate.states.get(other.id)?.times ?? [])) === signature,
      ),
    [estate, id, signature],
  );
}

export function MatchFieldsScreen({ navigation, route }: ScreenProps<'MatchFields'>): ReactNode {
  const { id } = route.params;
  const device = useEntity('devices', id);
  const state = useEntity('states', id);
  const questions = openQuestions(device?.channels ?? [], state?.times ?? []);
  const alike = useDevicesAlike(id, questions);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [forAll, setForAll] = useState(true);
  const [save, saving] = useAction(async (first: DeviceProfile) => {
    await answerQuestions(forAll ? [first, ...alike] : [first], answers);
    navigation.popTo('DeviceDetail', { id });
  });
  if (!device || !state) return <MissingScreen thing="Device" />;

  const title = `What ${device.name} sends`;
  if (questions.length === 0)
    return (
      <Screen title={title}>
        <EmptyState
          icon="check-circle"
          tone="ok"
          title="Nothing to match"
          text="To change a channel, edit the device."
        />
      </Screen>
    );

  // A field feeds one channel, so choosing it again takes it from the other.
  const choose = (answer: Answer): void =>
    setAnswers([
      ...answers.filter(
        ({ channel, field }) => channel !== answer.channel && (field === null || field !== answer.field),
      ),
      answer,
    ]);
  const label = forAll && alike.length > 0 ? `Save for ${countOf(alike.length + 1, 'device')}` : 'Save';
  return (
    <Screen
      title={title}
      footer={<Button label={label} busy={saving} disabled={answers.length === 0} onPress={() => save(device)} />}
    >
      <Text variant="small" colour="muted">
        The channel and its rules follow the field that you choose, in that field’s unit. The other fields stay as
        channels of their own.
      </Text>
      {questions.map((question) => (
        <FieldChoices
          key={question.channel.slot}
          question={question}
          values={state.values}
          answer={answers.find(({ channel }) => channel === question.channel.key)}
          onAnswer={choose}
        />
      ))}
      {alike.length > 0 && (
        <Card flush>
          <ToggleRow
            label={`Also for ${countOf(alike.length, 'other device')}`}
            detail="With the same channels and the same fields"
            value={forAll}
            onChange={setForAll}
          />
        </Card>
      )}
    </Screen>
  );
}
