import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { getUnheardRules } from '@/domain/alerts/calls';
import { countOf } from '@/domain/measures/format';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';

/** Tells admins of rules whose alerts would wake nobody. Once closed, it returns when there are more of them. */
export function UnheardRulesNotice(): ReactNode {
  const navigation = useAppNavigation();
  const total = useRead(getUnheardRules, useHasRole('admin') ? { query: { limit: 1 } } : null).data?.total ?? 0;
  const [dismissed, setDismissed] = useState(0);
  if (total <= dismissed) return null;
  return (
    <Card flush edge="warning">
      <Row gap="none">
        <Touchable onPress={() => navigation.navigate('UnheardRules')} style={styles.link}>
          <Icon name="bell-off-outline" size={18} colour="warning" />
          <Text variant="small" style={styles.text}>
            {countOf(total, 'rule reaches', 'rules reach')} nobody outside the app
          </Text>
        </Touchable>
        <IconButton icon="close" label="Hide this notice" colour="muted" onPress={() => setDismissed(total)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingLeft: SPACE.s },
  text: { flexShrink: 1 },
});
