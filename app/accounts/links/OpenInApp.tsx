import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { phoneLink } from '@/domain/accounts/links';

import { useTokenLink } from '../hooks';

/** Links in mails open the web app, because a self-hosted address cannot be tied to the phone app in advance. */
export function OpenInApp(): ReactNode {
  const link = useTokenLink();
  if (!link || Platform.OS !== 'web' || !matchMedia('(pointer: coarse)').matches) return null;
  return (
    <Button
      kind="secondary"
      icon="cellphone-link"
      label="Open in the Lapwing app"
      onPress={() => openURL(phoneLink(link))}
    />
  );
}
