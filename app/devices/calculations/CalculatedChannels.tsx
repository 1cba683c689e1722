import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { Card, Column, Row } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Notice, Progress } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { FLAG_MESSAGES } from '@/domain/calculations/flags';
import { channelWithKey, inputsOf, isChannelId } from '@/domain/calculations/inputs';
import type { Calculation, CalculationType } from '@/domain/calculations/schemas';
import { offeredCalculations } from '@/domain/calculations/suggest';
import { CALCULATION_TYPES, isDaily } from '@/domain/calculations/types';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { listOf } from '@/domain/names';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';

function sourceText(calculation: Calculation, { channels }: DeviceProfile): string {
  const names = inputsOf(calculation).map(([, reference]) =>
    isChannelId(reference) ? 'another device' : (channelWithKey(channels, reference)?.label ?? 'a deleted channel'),
  );
  return `${isDaily(calculation) ? 'Each day, from' : 'From'} ${listOf([...new Set(names)])}`;
}

/** A section of Device Detail: the calculated channels with their progress or trouble, and those on offer. */
export function CalculatedChannels({ device, mayManage }: { device: DeviceProfile; mayManage: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const state = useEntity('states', device.id);
  const hasAny = device.channels.some((channel) => channel.calculation);
  if (!hasAny && (!mayManage || device.channels.length === 0)) return null;
  const open = (params: { key?: string; type?: CalculationType }): void =>
    navigation.navigate('CalculationEditor', { id: device.id, channel: params.key, type: params.type });
  const offered = mayManage ? offeredCalculations(device.channels) : [];
  return (
    <Column>
      <SectionHeader
        title="Calculated"
        action={
          mayManage && <Button kind="quiet" icon="plus" label="Add calculated channel" onPress={() => open({})} />
        }
      />
      {hasAny && (
        <Card flush>
          {device.channels.map(({ slot, key, label, calculation }) => {
            if (!calculation) return null;
            const flag = state?.flags?.[slot];
            const percent = state?.calculating?.[slot];
            return (
              <View key={key}>
                <ListRow
                  icon="function-variant"
                  title={label}
                  detail={sourceText(calculation, device)}
                  onPress={mayManage ? () => open({ key }) : undefined}
                />
                {(flag || percent !== undefined) && (
                  <Column gap="s" style={styles.remarks}>
                    {flag && <Notice tone="warning" text={FLAG_MESSAGES[flag]} />}
                    {percent !== undefined && <Progress label="Working out its history" fraction={percent / 100} />}
                  </Column>
                )}
              </View>
            );
          })}
        </Card>
      )}
      {offered.length > 0 && (
        <Row wrap style={styles.offers}>
          {offered.map((type) => (
            <Chip
              key={type}
              icon="plus"
              label={CALCULATION_TYPES[type].label}
              name={`Calculate ${CALCULATION_TYPES[type].label}`}
              onPress={() => open({ type })}
            />
          ))}
        </Row>
      )}
      {!hasAny && offered.length === 0 && (
        <Text variant="small" colour="muted">
          Turn what it sends into what it means: a depth into a tank’s level, or a river’s level into its flow.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ remarks: { padding: SPACE.m, paddingTop: 0 }, offers: { rowGap: 0 } });
