import type { Ref } from 'react';

export interface FrameHandle {
  post(message: string): void;
}

/** What holds the map page: a WebView on phones, an iframe on the web. */
export interface FrameProps {
  ref: Ref<FrameHandle>;
  label: string;
  /** False keeps touches, the keyboard and screen readers out. */
  interactive: boolean;
  onMessage(message: string): void;
}
