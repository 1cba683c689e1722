import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { usePalette, useThemeName } from '@/hooks/useTheme';

/** Styles the rows of a virtual list so that together they look like one `Card`. */
export function useCardRows(): (first: boolean, last: boolean) => StyleProp<ViewStyle> {
  const { card, border } = usePalette();
  const ground = { backgroundColor: card, borderColor: useThemeName() === 'light' ? border : card };
  return (first, last) => [styles.row, ground, first && styles.first, last && styles.last];
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.medium, borderTopRightRadius: RADIUS.medium },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.medium, borderBottomRightRadius: RADIUS.medium },
});
