import { useMemo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { usePalette, useThemeName } from '@/hooks/useTheme';

/** Styles the rows of a virtual list so that together they look like one `Card`. */
export function useCardRows(): (first: boolean, last: boolean) => StyleProp<ViewStyle> {
  const { card, border } = usePalette();
  const borderColor = useThemeName() === 'light' ? border : card;
  // A row whose style is the same object is not drawn again.
  return useMemo(() => {
    const middle = [styles.row, { backgroundColor: card, borderColor }];
    const top = [middle, styles.first];
    const bottom = [middle, styles.last];
    const only = [top, styles.last];
    return (first, last) => (first ? (last ? only : top) : last ? bottom : middle);
  }, [card, borderColor]);
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.medium, borderTopRightRadius: RADIUS.medium },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.medium, borderBottomRightRadius: RADIUS.medium },
});
