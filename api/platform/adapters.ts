export interface OutgoingMessage {
  /** A phone number in E.164 form, or a push token. */
  to: string;
  title: string;
  text: string;
  /** Where tapping the message leads. */
  link: string;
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
  sms?: MessageSender;
  voice?: MessageSender;
  weather?: WeatherSource;
}
