import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ICON_FONT } from '@/components/ui/Glyph';
import { Column } from '@/components/ui/Layout';
import { FONT_FILES } from '@/constants/fonts';
import { PALETTES } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { ThemeContext } from '@/hooks/useTheme';
import { persistor, store } from '@/store';
import { startSync } from '@/store/live/sync';
import { selectOwner } from '@/store/selectors';

import { AlertWatcher } from './alerts/AlertWatcher';
import { NightWatch } from './alerts/nightWatch/NightWatch';
import { SameForOthers } from './devices/fleet/SameForOthers';
import { ConnectivityBanner } from './navigation/ConnectivityBanner';
import { Navigation } from './navigation/Navigation';
import { QueueBanner } from './navigation/QueueBanner';
import { Toasts } from './navigation/Toasts';

void SplashScreen.preventAutoHideAsync();

function Shell(): ReactNode {
  const chosenTheme = useAppSelector((state) => state.settings.theme);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = chosenTheme === 'system' ? systemTheme : chosenTheme;
  const owner = useAppSelector(selectOwner);
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => void (ready && SplashScreen.hide()), [ready]);
  if (!ready) return null;
  return (
    <ThemeContext value={theme}>
      <SafeAreaProvider>
        <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, backgroundColor: PALETTES[theme].background }}>
          <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
          {owner && <ConnectivityBanner />}
          <QueueBanner />
          <SameForOthers />
          <Column fill gap="none" role="main">
            <Navigation />
            <Toasts />
          </Column>
          {owner && <AlertWatcher key={owner.orgId} />}
          <NightWatch />
        </SafeAreaView>
      </SafeAreaProvider>
    </ThemeContext>
  );
}

export function App(): ReactNode {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor} onBeforeLift={startSync}>
        <Shell />
      </PersistGate>
    </Provider>
  );
}
