import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Layout';

const NARROWEST = 140;

/** Two fields side by side, or one above the other when the text is large. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="m" style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={[styles.field, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, field: { flexGrow: 1, minWidth: 0 } });
