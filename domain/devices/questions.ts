import * as z from 'zod';

import { defineCall } from '../call';
import { idField } from '../fields';
import { QUANTITIES } from '../measures/quantities';
import { findUnit } from '../measures/units';
import { adaptedTo, isAwaitingField, isHousekeeping, isUnnamed } from './arrivals';
import { keysOf, withChannel } from './channels';
import { channelSpecSchema, MAX_CHANNELS, type ChannelSpec } from './schemas';

export const MAX_DEVICES_ANSWERED = 200;

/** Which of the fields that a device has sent is this channel, which none has fed? */
export interface Question {
  channel: ChannelSpec;
  candidates: ChannelSpec[];
}

const { key: keyField } = channelSpecSchema.shape;
export const answerSchema = z.object({
  channel: keyField.describe('The key of a channel that has never been fed'),
  field: keyField.nullable().describe('The key of the channel that it takes over; null if the device does not send it'),
});
export type Answer = z.infer<typeof answerSchema>;

export const matchFields = defineCall({
  method: 'POST',
  path: '/devices/match-fields',
  summary: "Say which arriving field each waiting channel is. It takes the field's readings, unit and kind",
  access: 'admin',
  body: z.object({
    ids: z.array(idField).min(1).max(MAX_DEVICES_ANSWERED),
    answers: z.array(answerSchema).min(1).max(MAX_CHANNELS),
  }),
  response: z.object({ count: z.number() }),
});

const cameFromDevice = (channel: ChannelSpec): boolean => Boolean(channel.from_device) || isUnnamed(channel);

export function couldFeed(field: ChannelSpec, channel: ChannelSpec): boolean {
  if (field.quantity && field.quantity === channel.quantity) return true;
  if (isHousekeeping(field) !== isHousekeeping(channel)) return false;
  if (channel.kind === 'state') return field.unit === '' && !field.quantity;
  if (field.kind === 'state') return false;
  if (!channel.quantity) return !field.quantity || field.unit === channel.unit;
  const { dimension } = QUANTITIES[channel.quantity];
  // A person may know that an "air" probe hangs in a cold room.
  if (field.quantity) return dimension === 'temperature' && QUANTITIES[field.quantity].dimension === dimension;
  return field.unit === '' || findUnit(dimension, field.unit) !== undefined;
}

/** `times` are those of the channels' newest readings, by slot. Fields of the channel's own quantity come first. */
export function openQuestions(channels: ChannelSpec[], times: (number | null)[]): Question[] {
  // Its other keys may be those of imported history, which say nothing of what the device sends.
  const waiting = channels.filter(
    (channel) => !times[channel.slot] && isAwaitingField({ ...channel, aliases: [] }) && !channel.not_sent,
  );
  if (waiting.length === 0) return [];
  const fields = channels.filter((channel) => times[channel.slot] && cameFromDevice(channel));
  return waiting.flatMap((channel) => {
    const isAlike = (field: ChannelSpec): number => Number(field.quantity === channel.quantity);
    const candidates = fields.filter((field) => couldFeed(field, channel)).sort((a, b) => isAlike(b) - isAlike(a));
    return candidates.length > 0 ? { channel, candidates } : [];
  });
}

/** The same for devices of one make and template, which can therefore be answered together. */
export function questionsSignature(questions: Question[]): string {
  return JSON.stringify(
    questions.map(({ channel, candidates }) => [channel.key, candidates.map(({ key }) => key).sort()]),
  );
}

/** The channels as they will be once the server has the answers. */
export function channelsAfterAnswers(channels: ChannelSpec[], answers: Answer[]): ChannelSpec[] {
  return answers.reduce((current, answer) => {
    const [channel, field] = [answer.channel, answer.field].map((key) => current.find((entry) => entry.key === key));
    if (!channel) return current;
    if (!field) return withChannel(current, channel.slot, { not_sent: true });
    return withChannel(current, channel.slot, { ...adaptedTo(channel, field), aliases: keysOf(field) }).filter(
      (entry) => entry !== field,
    );
  }, channels);
}
