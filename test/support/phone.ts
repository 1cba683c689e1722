// What a phone gives the app. Import this before any of the app's modules.
import { deflateRawSync } from 'node:zlib';

import { AppState } from 'react-native';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: (key) => Promise.resolve(keychain.get(key) ?? null),
    setItemAsync: (key, value) => Promise.resolve(void keychain.set(key, value)),
  };
});
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: (algorithm, text) => Promise.resolve(createHash(algorithm).update(text).digest('hex')),
    getRandomValues: randomFillSync,
  };
});
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

export const { keychain } = jest.requireMock('expo-secure-store');

export class FakeSocket {
  static latest: FakeSocket;
  sent = [];
  closed = false;

  constructor(url: string) {
    FakeSocket.latest = Object.assign(this, { url });
  }

  send(text: string) {
    this.sent.push(JSON.parse(text));
  }

  close() {
    this.closed = true;
  }

  /** A message from the server, sent just now unless it says otherwise. */
  receive(message) {
    const text = JSON.stringify({ now: Date.now(), ...message });
    this.onmessage?.({ data: message.type === 'changes' ? Uint8Array.from(deflateRawSync(text)).buffer : text });
  }
}
globalThis.WebSocket = FakeSocket;

export function setAppState(state: 'active' | 'background') {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

export function setNetwork(type: 'WIFI' | 'NONE') {
  for (const [listener] of jest.requireMock('expo-network').addNetworkStateListener.mock.calls) {
    listener({ type, isConnected: type !== 'NONE' });
  }
}
