import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export const useCardStyles = themedStyles(({ card, border }, theme) => ({
  cardSurface: { backgroundColor: card, borderColor: theme === 'light' ? border : card },
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.medium, borderTopRightRadius: RADIUS.medium },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.medium, borderBottomRightRadius: RADIUS.medium },
}));

/** Styles the rows of a virtual list so that together they look like one `Card`. */
export function useCardRows(): (first: boolean, last: boolean) => StyleProp<ViewStyle> {
  const styles = useCardStyles();
  // A row whose style is the same object is not drawn again.
  return useMemo(() => {
    const middle = [styles.row, styles.cardSurface];
    const top = [middle, styles.first];
    const bottom = [middle, styles.last];
    const only = [top, styles.last];
    return (first, last) => (first ? (last ? only : top) : last ? bottom : middle);
  }, [styles]);
}
