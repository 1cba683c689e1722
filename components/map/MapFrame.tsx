import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { mapPage, type FrameProps } from './frame';

export function MapFrame({ ref, label, onMessage }: FrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [uri, setUri] = useState<string | null>(null);
  const [life, setLife] = useState(0);
  const restart = (): void => setLife(life + 1);
  useImperativeHandle(ref, () => ({ post: (message) => webView.current?.postMessage(message) }), []);
  useEffect(
    () =>
      void mapPage()
        .downloadAsync()
        .then(({ localUri }) => setUri(localUri)),
    [],
  );

  if (!uri) return null;
  return (
    <WebView
      key={life}
      ref={webView}
      aria-label={label}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
