import { attempt, groupBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CopyButton } from '@/components/CopyButton';
import { Button } from '@/components/ui/Button';
import { Card, Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { FONT_SIZE } from '@/constants/theme';
import { countOf } from '@/domain/measures/format';
import type { MessageDetail } from '@/domain/messages/calls';
import type { LastMessage } from '@/domain/readings/calls';

const REJECTIONS_AT_FIRST = 5;

/** One field a line. JSON that was cut short or is broken stays as it came. */
function laidOut(text: string): string {
  if (!/^\s*[[{]/.test(text)) return text.replaceAll('&', '\n');
  const [, indented] = attempt(() => JSON.stringify(JSON.parse(text), null, 2));
  return indented ?? text;
}

export function MessageOutcome({ message }: { message: LastMessage & MessageDetail }): ReactNode {
  const { accepted, duplicates, rejected, rejected_count: rejectedCount, ignored = [], simulated, text } = message;
  const [open, setOpen] = useState(false);
  const counts = [
    `${countOf(accepted, 'reading')} stored`,
    duplicates > 0 && `${countOf(duplicates, 'duplicate')} ignored`,
    rejectedCount > 0 && `${rejectedCount} rejected`,
  ];
  const more = text ? 'the message' : 'all rejections';
  return (
    <Card gap="s">
      {simulated ? (
        <Notice text="This was a simulated uplink. It stored nothing and changed no alert." />
      ) : (
        <Text variant="small">{counts.filter(Boolean).join(' · ')}</Text>
      )}
      {rejected.slice(0, open ? undefined : REJECTIONS_AT_FIRST).map(({ channel, reason }, index) => (
        <Notice key={index} tone="warning" text={channel ? `${channel}: ${reason}` : reason} />
      ))}
      {Object.entries(groupBy(ignored, ({ reason }) => reason)).map(([reason, fields]) => (
        <Column key={reason} gap="xs">
          <Text variant="caption" colour="muted">
            Not stored, because it {reason}
          </Text>
          <Text variant="small">{fields.map(({ field }) => field).join(', ')}</Text>
        </Column>
      ))}
      {(!!text || rejected.length > REJECTIONS_AT_FIRST) && (
        <Button
          kind="quiet"
          icon={open ? 'chevron-up' : 'chevron-down'}
          label={`${open ? 'Hide' : 'Show'} ${more}`}
          onPress={() => setOpen(!open)}
        />
      )}
      {open && !!text && (
        <>
          <CopyButton label="Copy the message" value={text} />
          <Text selectable variant="value" style={styles.text}>
            {laidOut(text)}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { fontSize: FONT_SIZE.caption, lineHeight: 18 } });
