import { capitalize, countBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { TONE_ICONS } from '@/components/ui/States';
import { FIXED_TEXT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { SEVERITIES, SEVERITY_TONES, type Alert, type Severity } from '@/domain/alerts/schemas';
import { withThousands } from '@/domain/measures/format';
import { usePalette } from '@/hooks/useTheme';

interface SeverityCountsProps {
  alerts: Alert[];
  selected: Severity | undefined;
  onSelect(severity: Severity | undefined): void;
}

/** The row of counts. Each is also a filter. */
export function SeverityCounts({ alerts, selected, onSelect }: SeverityCountsProps): ReactNode {
  const palette = usePalette();
  const counts = countBy(alerts, ({ severity }) => severity);
  return (
    <Row wrap>
      {SEVERITIES.map((severity) => {
        const count = counts[severity] ?? 0;
        const tone = SEVERITY_TONES[severity];
        const chosen = severity === selected;
        return (
          <Touchable
            key={severity}
            aria-label={`${capitalize(severity)} alerts: ${count}`}
            aria-pressed={chosen}
            accessibilityState={{ selected: chosen }}
            onPress={() => onSelect(chosen ? undefined : severity)}
            style={styles.tile}
          >
            <Card gap="none" style={[styles.card, chosen && { borderColor: palette.accentText }]}>
              <Row>
                <Icon name={TONE_ICONS[tone]} size={18} colour={count > 0 ? tone : 'muted'} />
                <Text maxFontSizeMultiplier={FIXED_TEXT_SCALE} variant="figure" colour={count > 0 ? tone : 'muted'}>
                  {withThousands(count)}
                </Text>
              </Row>
              <Text maxFontSizeMultiplier={FIXED_TEXT_SCALE} variant="caption" colour={chosen ? 'accentText' : 'muted'}>
                {chosen ? `${capitalize(severity)} only` : capitalize(severity)}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 }, card: { paddingVertical: SPACE.s } });
