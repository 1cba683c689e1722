import { useState, type ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Notice } from '@/components/ui/States';
import { deleteOrg } from '@/domain/accounts/calls';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useMembership } from '@/hooks/useSession';
import { request } from '@/store/server/request';

import { ExportAssetsDialog } from '../../imports/ExportAssetsDialog';
import { Submit, VERBATIM } from '../fields';

export function DeleteOrgScreen({ navigation }: ScreenProps<'DeleteOrg'>): ReactNode {
  const own = useMembership();
  const [exporting, setExporting] = useState(false);
  const form = useAppForm(deleteOrg.query, { name: '' }, async (query) => {
    if (own) await request(deleteOrg, { params: { id: own.org_id }, query });
  });
  if (!own) return null;
  return (
    <Screen title="Delete organisation" footer={<Submit form={form} kind="danger" label="Delete permanently" />}>
      <Notice
        tone="warning"
        text={`This deletes ${own.org_name} for all its members: every site, device, reading, rule and report. Its alerts stop, and its devices' keys are refused. It cannot be undone.`}
      />
      <SectionHeader title="Keep a copy first" />
      <Card flush>
        <ListRow
          icon="map-marker-multiple"
          title="Export sites, devices and areas"
          onPress={() => setExporting(true)}
        />
        <ListRow icon="chart-line" title="Export all readings" onPress={() => navigation.navigate('ExportAll')} />
      </Card>
      <FormText
        form={form}
        name="name"
        label="Organisation name"
        hint={`Type ${own.org_name} to confirm.`}
        autoComplete="off"
        {...VERBATIM}
      />
      {exporting && <ExportAssetsDialog onClose={() => setExporting(false)} />}
    </Screen>
  );
}
