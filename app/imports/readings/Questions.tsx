import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { CheckMark } from '@/components/ui/CheckMark';
import { Chip } from '@/components/ui/Choices';
import { Card, Column, Row } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ImportedColumn, ReadingResult } from '@/domain/loggers/calls';
import type { DateOrder } from '@/domain/loggers/times';
import { QUANTITIES } from '@/domain/measures/quantities';
import { DIMENSIONS } from '@/domain/measures/units';

import type { ColumnProps } from './ColumnList';
import { daysText } from './wording';

const ORDER_NAMES: Record<DateOrder, string> = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };

interface DateQuestionProps {
  result: ReadingResult;
  answer: DateOrder | undefined;
  onAnswer(order: DateOrder): void;
}

export function DateQuestion({ result, answer, onAnswer }: DateQuestionProps): ReactNode {
  const question = 'Which dates are these?';
  return (
    <>
      <SectionHeader title={question} />
      <Card flush role="radiogroup" aria-label={question} edge={answer ? undefined : 'warning'}>
        {result.preview?.date_choices.map(({ order, first, last }) => (
          <ListRow
            key={order}
            role="radio"
            aria-checked={order === answer}
            title={daysText(first, last, 'UTC')}
            detail={ORDER_NAMES[order]}
            trailing={<CheckMark kind="radio" checked={order === answer} />}
            onPress={() => onAnswer(order)}
          />
        ))}
      </Card>
    </>
  );
}

/** Asks once for all the columns that are measured alike. Until then each is taken to be in its channel's unit. */
export function UnitQuestions({ columns, chosen = {}, onChoose }: ColumnProps): ReactNode {
  const asked = columns.flatMap((column) => {
    const info = column.quantity && QUANTITIES[column.quantity];
    const isOpen = column.unit === null || chosen[column.column]?.unit !== undefined;
    return info?.metric && isOpen && !column.left_out ? { column, info } : [];
  });
  if (asked.length === 0) return null;
  const answer = (alike: ImportedColumn[], unit: string): void =>
    onChoose({ ...chosen, ...Object.fromEntries(alike.map(({ column }) => [column, { ...chosen[column], unit }])) });
  return (
    <>
      <SectionHeader title="Which units are these?" />
      <Card>
        <Text variant="small" colour="muted">
          The file does not say. Without a unit, a column is graphed but not compared with others.
        </Text>
        {Object.entries(groupBy(asked, ({ info }) => info.metric)).map(([metric, group]) => {
          const alike = group.map(({ column }) => column);
          const names = alike.map(({ label }) => label).join(', ');
          return (
            <Column key={metric} gap="xs">
              <Text variant="label" numberOfLines={3}>
                {names}
              </Text>
              <Row wrap>
                {DIMENSIONS[group[0].info.dimension].map(
                  ({ symbol }) =>
                    symbol !== '' && (
                      <Chip
                        key={symbol}
                        label={symbol}
                        name={`${names}: ${symbol}`}
                        selected={alike.every((each) => (chosen[each.column]?.unit ?? each.channel_unit) === symbol)}
                        onPress={() => answer(alike, symbol)}
                      />
                    ),
                )}
              </Row>
            </Column>
          );
        })}
      </Card>
    </>
  );
}
