// Objects cross between threads several times slower than a flat list of their values, and during a crossing neither
// thread does anything else. So the usual message and the usual outcome cross flat, and any other as it is.
import type { RawMessage } from './decode';
import type { InboundMessage, Outcome } from './pipeline';

type FlatMessage = [keyHash: string, format: RawMessage['format'], text: string, receivedAt: number, topic?: string];
type FlatOutcome = [accepted: number, duplicates: number, orgId: string, isDated: boolean];

export function flattenMessages(inbound: InboundMessage[]): unknown[] {
  const values: unknown[] = [];
  for (const each of inbound) {
    const { sender, message } = each;
    if ('keyHash' in sender && 'format' in message)
      values.push(sender.keyHash, message.format, message.text, message.receivedAt, message.topic);
    else values.push(each);
  }
  return values;
}

export function restoreMessages(values: unknown[]): InboundMessage[] {
  const inbound: InboundMessage[] = [];
  for (let at = 0; at < values.length; at++) {
    if (typeof values[at] === 'string') {
      const [keyHash, format, text, receivedAt, topic] = values.slice(at, at + 5) as FlatMessage;
      inbound.push({ sender: { keyHash }, message: { format, text, receivedAt, topic } });
      at += 4;
    } else {
      inbound.push(values[at] as InboundMessage);
    }
  }
  return inbound;
}

export function flattenOutcomes(outcomes: Outcome[]): unknown[] {
  const values: unknown[] = [];
  for (const outcome of outcomes) {
    if (typeof outcome !== 'string' && 'result' in outcome && !outcome.fault && outcome.result.rejected.length === 0)
      values.push(outcome.result.accepted, outcome.result.duplicates, outcome.orgId, outcome.isDated);
    else values.push(outcome);
  }
  return values;
}

export function restoreOutcomes(values: unknown[]): Outcome[] {
  const outcomes: Outcome[] = [];
  for (let at = 0; at < values.length; at++) {
    if (typeof values[at] === 'number') {
      const [accepted, duplicates, orgId, isDated] = values.slice(at, at + 4) as FlatOutcome;
      outcomes.push({ result: { accepted, duplicates, rejected: [] }, orgId, isDated, fault: undefined });
      at += 3;
    } else {
      outcomes.push(values[at] as Outcome);
    }
  }
  return outcomes;
}
