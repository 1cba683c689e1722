import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { midSentence } from '@/domain/alerts/describe';
import type { Answer, Question } from '@/domain/devices/questions';
import type { ChannelSpec, DeviceState } from '@/domain/devices/schemas';
import { formatValue } from '@/domain/measures/format';
import { useUnits } from '@/hooks/useSession';

interface ChoicesProps {
  question: Question;
  values: DeviceState['values'];
  answer: Answer | undefined;
  onAnswer(answer: Answer): void;
}

export function FieldChoices({ question: { channel, candidates }, values, answer, onAnswer }: ChoicesProps): ReactNode {
  const units = useUnits();
  const title = `Which is ${midSentence(channel.label)}?`;
  function latestOf(candidate: ChannelSpec): string {
    const value = values[candidate.slot];
    return typeof value === 'number' ? formatValue(value, candidate, units) : '';
  }
  const choices = [
    ...candidates.map((candidate) => ({
      field: candidate.key,
      name: candidate.label,
      detail: candidate.label === candidate.key ? undefined : candidate.key,
      value: latestOf(candidate),
    })),
    { field: null, name: 'None of these', detail: undefined, value: '' },
  ];
  return (
    <>
      <SectionHeader title={title} />
      <Card flush role="radiogroup" aria-label={title}>
        {choices.map(({ field, name, detail, value }) => {
          const chosen = answer?.field === field;
          return (
            <ListRow
              key={field}
              role="radio"
              aria-checked={chosen}
              title={name}
              detail={detail}
              leading={
                <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} colour={chosen ? 'accentText' : 'muted'} />
              }
              trailing={<Text variant="value">{value}</Text>}
              onPress={() => onAnswer({ channel: channel.key, field })}
            />
          );
        })}
      </Card>
    </>
  );
}
