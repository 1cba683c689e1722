import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';

import { useServerInfo } from './hooks';

export function PrivacyLink(): ReactNode {
  const url = useServerInfo()?.privacy_url;
  return (
    !!url && <Button kind="quiet" icon="open-in-new" label="Privacy notice" onPress={() => Linking.openURL(url)} />
  );
}
