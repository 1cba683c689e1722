import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/hooks/useTheme';

/** The size of a device's pin, so that rows with either line up. */
export function IconDisc(icon: ComponentProps<typeof Icon>): ReactNode {
  return (
    <View style={[styles.disc, { borderColor: usePalette().border }]}>
      <Icon size={20} {...icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 36, height: 36, borderRadius: 18, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
