import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsWide } from '@/hooks/useTheme';

import { BrandPanel } from './BrandPanel';

interface WelcomeScreenProps {
  title: string;
  lead?: string;
  children: ReactNode;
}

/** The frame of the screens before the tabs. On a phone, those opened from another leave the room to their form. */
export function WelcomeScreen({ title, lead, children }: WelcomeScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0].key === key);
  const wide = useIsWide();
  return (
    <View style={styles.halves}>
      {wide && !navigation.getParent() && <BrandPanel tall />}
      <Screen title={title} header={false}>
        <Column gap="l" style={[styles.form, wide ? styles.centred : !isFirst && styles.likeAHeader]}>
          {!wide && isFirst && <BrandPanel />}
          <Column gap="xs">
            <Row gap="xs" style={!isFirst && styles.outdented}>
              {!isFirst && <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
            </Row>
            {!!lead && (
              <Text variant="small" colour="muted">
                {lead}
              </Text>
            )}
          </Column>
          {children}
        </Column>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, flexDirection: 'row' },
  form: { width: '100%', maxWidth: 400, alignSelf: 'center', paddingTop: SPACE.l },
  centred: { marginVertical: 'auto' },
  likeAHeader: { paddingTop: 6 },
  outdented: { marginLeft: -SPACE.m },
  title: { flex: 1 },
});
