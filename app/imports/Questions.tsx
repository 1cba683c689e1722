import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { Chip, type Option } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Card, Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { CLUES, type Preview, type Question } from '@/domain/imports/calls';
import { countOf } from '@/domain/measures/format';
import { formatPosition } from '@/domain/sites/coordinates';

import type { Choices } from './draft';

interface QuestionsProps {
  noun: string;
  preview: Preview;
  choices: Choices;
  onChoose(choices: Choices): void;
}

function detailOf({ site, external_id, lat, lon }: Question | Question['candidates'][number]): string {
  const position = lat !== undefined && lon !== undefined && formatPosition({ lat, lon });
  return [site, external_id, position].filter(Boolean).join(' · ');
}

interface QuestionCardProps {
  noun: string;
  question: Question;
  answer: string | undefined;
  onAnswer(answer: string): void;
}

function QuestionCard({ noun, question, answer, onAnswer }: QuestionCardProps): ReactNode {
  const title = `Row ${question.row}: ${question.name}`;
  const options: Option<string>[] = [
    ...question.candidates.map((thing) => ({
      value: thing.id,
      label: `Update ${thing.name}`,
      detail: detailOf(thing),
    })),
    { value: 'new', label: `Add a new ${noun}` },
    { value: 'skip', label: 'Skip this row' },
  ];
  return (
    <Column gap="s" role="radiogroup" aria-label={title} style={styles.question}>
      <Column gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" colour="muted">
          {detailOf(question)}
        </Text>
      </Column>
      <Text variant="small">{question.reason}.</Text>
      <Card flush>
        {options.map(({ value, label, detail }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === answer}
            title={label}
            detail={detail}
            trailing={<CheckMark kind="radio" checked={value === answer} />}
            onPress={() => onAnswer(value)}
          />
        ))}
      </Card>
    </Column>
  );
}

/** Answers are gathered until it closes, because each new preview sends the file again. */
function QuestionsDialog({ noun, preview, choices, onChoose }: QuestionsProps): ReactNode {
  const { questions } = preview;
  const [answers, setAnswers] = useState(choices.answers);
  const close = (): void => onChoose({ answers });
  const clues = CLUES.filter((clue) =>
    questions.some(({ candidates }) => candidates.some(({ shares }) => shares.includes(clue))),
  );
  return (
    <Dialog
      holdsList
      title={`Which ${noun} is it?`}
      onClose={close}
      footer={<Button fill label="Done" onPress={close} />}
    >
      {questions.length > 1 && (
        <Row wrap gap="s">
          {[...clues, 'new' as const].map((rule) => (
            <Chip
              key={rule}
              label={rule === 'new' ? 'All are new' : `All by ${rule}`}
              selected={choices.go_by === rule}
              onPress={() => onChoose({ answers: undefined, go_by: choices.go_by === rule ? undefined : rule })}
            />
          ))}
        </Row>
      )}
      <FlashList
        data={questions}
        extraData={answers}
        renderItem={({ item }) => (
          <QuestionCard
            noun={noun}
            question={item}
            answer={answers?.[item.row] ?? item.answer}
            onAnswer={(answer) => setAnswers((last) => ({ ...last, [item.row]: answer }))}
          />
        )}
      />
    </Dialog>
  );
}

/** The rows that could be more than one thing. */
export function Questions({ onChoose, ...props }: QuestionsProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { questions, unanswered } = props.preview;
  if (questions.length === 0) return null;
  const text =
    unanswered > 0
      ? `Lapwing cannot tell which ${props.noun} is meant in ${countOf(unanswered, 'row')}. A row without an answer is skipped.`
      : 'Every unclear row has an answer.';
  return (
    <Notice tone={unanswered > 0 ? 'warning' : 'info'} text={text}>
      <Button
        kind="secondary"
        label={unanswered > 0 ? `Answer ${countOf(unanswered, 'question')}` : 'Change answers'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <QuestionsDialog
          {...props}
          onChoose={(choices) => {
            setOpen(false);
            if ('go_by' in choices || choices.answers !== props.choices.answers) onChoose(choices);
          }}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ question: { paddingBottom: SPACE.xl } });
