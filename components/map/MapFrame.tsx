import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/States';
import type { FrameProps } from './frame';

export function MapFrame({ ref, label, interactive, onMessage }: FrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [page, setPage] = useState<{ uri: string } | 'failed'>();
  const [life, setLife] = useState(0);
  // A WebView whose process has died must not be used again, so it is replaced.
  const restart = (): void => setLife(life + 1);
  useImperativeHandle(ref, () => ({ post: (message) => webView.current?.postMessage(message) }), []);

  // In an Android release the page is a resource inside the app, which this copies to a file. No network is used.
  useEffect(() => {
    Asset.fromModule(require('@/assets/generated/map/map.html') as number)
      .downloadAsync()
      .then(({ localUri, uri }) => setPage({ uri: localUri ?? uri }))
      .catch(() => setPage('failed'));
  }, [life]);

  if (page === 'failed') {
    return (
      <EmptyState
        icon="map-outline"
        tone="warning"
        title="The map could not start"
        text="Free some storage on this phone."
      >
        <Button kind="secondary" label="Try again" onPress={restart} />
      </EmptyState>
    );
  }
  return (
    <View aria-hidden={!interactive} style={[StyleSheet.absoluteFill, !interactive && styles.picture]}>
      {page && (
        <WebView
          key={life}
          ref={webView}
          accessibilityLabel={label}
          source={page}
          originWhitelist={['file://']}
          allowFileAccess
          onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
          onContentProcessDidTerminate={restart}
          onRenderProcessGone={restart}
          // Every gesture is the map's: the page itself never scrolls or zooms, nor does a form around it.
          scrollEnabled={false}
          setBuiltInZoomControls={false}
          overScrollMode="never"
          nestedScrollEnabled
          style={styles.page}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' }, picture: { pointerEvents: 'none' } });
