// Part of the service worker: a tapped notification opens its link in the app's window, or else in a new one.

interface AppWindow {
  frameType: string;
  focus(): Promise<unknown>;
  postMessage(message: { tappedLink: string }): void;
}

interface TapEvent {
  notification: { data: { link: string }; close(): void };
  waitUntil(work: Promise<unknown>): void;
}

declare const self: {
  addEventListener(type: 'notificationclick', listener: (event: TapEvent) => void): void;
  clients: { matchAll(): Promise<AppWindow[]>; openWindow(url: string): Promise<unknown> };
};

async function follow(link: string): Promise<unknown> {
  // The map's frame is a client too.
  const app = (await self.clients.matchAll()).find(({ frameType }) => frameType !== 'nested');
  app?.postMessage({ tappedLink: link });
  return app ? app.focus() : self.clients.openWindow(link);
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(follow(event.notification.data.link));
});

export {};
