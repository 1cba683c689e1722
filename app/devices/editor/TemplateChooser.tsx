import { sortBy } from 'es-toolkit';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { DEFAULT_INTERVAL_S } from '@/domain/devices/schemas';
import { NOT_REPORTING, type Template } from '@/domain/devices/templates';
import { iconOf } from '@/domain/devices/view';
import type { Site } from '@/domain/sites/schemas';
import { USE_NAMES, USES } from '@/domain/sites/uses';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTemplates } from '@/hooks/useTemplates';
import { removeTemplate } from '@/store/writes/devices';

const NO_TEMPLATE: Template = {
  id: '',
  name: 'Other device',
  use: null,
  type: 'sensor',
  expected_interval_s: DEFAULT_INTERVAL_S,
  channels: [],
  rules: [NOT_REPORTING],
};

/** The organisation's own templates come first, then those that suit the site. */
export function TemplateChooser({
  site,
  onChoose,
}: {
  site: Site | undefined;
  onChoose(template: Template): void;
}): ReactNode {
  const navigation = useAppNavigation();
  const templates = useTemplates();
  const [doomed, setDoomed] = useState<Template>();
  const sections = [null, ...USE_NAMES].map((use) => ({
    use,
    members: templates.filter((template) => template.use === use),
  }));
  return (
    <Screen title="Add device">
      <Text variant="small" colour="muted">
        What kind is it? A template brings its channels and alert rules, which you can change.
      </Text>
      {sortBy(sections, [({ use }) => Number(use !== null && use !== site?.use)])
        .filter(({ members }) => members.length > 0)
        .map(({ use, members }) => (
          <Fragment key={String(use)}>
            <SectionHeader title={use ? USES[use].label : 'Your templates'} />
            <Card flush>
              {members.map((template) => (
                <Row key={template.id} gap="none">
                  <ListRow
                    style={styles.template}
                    icon={iconOf(template)}
                    title={template.name}
                    detail={template.channels.map(({ label }) => label).join(', ')}
                    onPress={() => onChoose(template)}
                  />
                  {!use && (
                    <IconButton
                      icon="delete-outline"
                      colour="muted"
                      label={`Delete ${template.name}`}
                      onPress={() => setDoomed(template)}
                    />
                  )}
                </Row>
              ))}
            </Card>
          </Fragment>
        ))}
      <SectionHeader title="Something else" />
      <Card flush>
        <ListRow
          icon="chip"
          title={NO_TEMPLATE.name}
          detail="Its channels appear as it sends them"
          onPress={() => onChoose(NO_TEMPLATE)}
        />
        <ListRow
          icon="file-table-outline"
          title="Many devices"
          detail="Import a spreadsheet"
          onPress={() => navigation.replace('Import', { kind: 'devices', siteId: site?.id })}
        />
      </Card>
      {doomed && (
        <ConfirmDialog
          danger
          title={`Delete ${doomed.name}?`}
          message="Devices that were made from this template stay as they are."
          confirmLabel="Delete template"
          onConfirm={() => removeTemplate(doomed)}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ template: { flex: 1 } });
