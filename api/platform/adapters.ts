import type { Wording } from '@/domain/alerts/schemas';

export interface OutgoingMessage extends Wording {
  /** A phone number in E.164 form, a push token or an ntfy topic. */
  to: string;
}

/** A sender answered, and would not take a message. Its words are shown to the organisation's operators. */
export class SenderRefusal extends Error {
  constructor(
    words: string,
    /** The address will never work again, as the token of an app that was removed. */
    readonly addressIsDead = false,
  ) {
    super(words);
  }
}

/** Sends push messages, SMS or calls. It rejects when the message was not handed over, and is then tried again. */
export interface MessageSender {
  send(message: OutgoingMessage, signal: AbortSignal): Promise<void>;
}

export interface WeatherReport {
  temperatureC: number;
  windKmh?: number;
  /** The lowest temperature forecast for the coming night. */
  lowC?: number;
  observedAt: number;
}

export interface WeatherSource {
  name: string;
  /** Null where the source has no coverage. */
  reportAt(position: { lat: number; lon: number }, signal: AbortSignal): Promise<WeatherReport | null>;
}

/** The outside services that an entry point has loaded. */
export interface Adapters {
  push?: MessageSender;
  /** Push to each user's own topic, at `url`. */
  ntfy?: MessageSender & { url: string };
  sms?: MessageSender;
  voice?: MessageSender;
  weather?: WeatherSource;
}
