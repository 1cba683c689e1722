import { Asset } from 'expo-asset';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';

import type { FrameProps } from './frame';

export function MapFrame({ ref, label, interactive, onMessage }: FrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({ post: (message) => frame.current?.contentWindow?.postMessage(message) }), []);

  const receive = useEffectEvent(({ source, origin, data }: MessageEvent<unknown>) => {
    const fromPage = source === frame.current?.contentWindow && origin === window.origin;
    if (fromPage && typeof data === 'string') onMessage(data);
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<unknown>): void => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  const page = Asset.fromModule(require('@/assets/generated/map/map-web.html') as number);
  return <iframe ref={frame} title={label} src={page.uri} inert={!interactive} style={FILL} />;
}

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;
