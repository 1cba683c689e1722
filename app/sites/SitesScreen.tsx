import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OrgHeader } from '@/components/OrgHeader';
import { EstatePlaceholder } from '@/components/ReadView';
import { FloatingButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEstate } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';
import { useIsWide, usePalette } from '@/hooks/useTheme';

import { DeviceList } from '../devices/DeviceList';
import { GroupDetail } from '../groups/GroupDetail';
import { GroupList } from '../groups/GroupList';
import { SiteDetail } from './detail/SiteDetail';
import { FilesMenu } from './list/FilesMenu';
import { SiteList } from './list/SiteList';
import { ProjectDetail } from './projects/ProjectDetail';
import { ProjectList } from './projects/ProjectList';
import { InSidePanel } from './shared/DetailFrame';
import { DETAIL_SCREENS, type SitesParams } from './shared/opening';

const LIST_WIDTH = 420;

const SEGMENTS = [
  { value: 'sites', label: 'Sites' },
  { value: 'groups', label: 'Groups' },
  { value: 'projects', label: 'Projects' },
  { value: 'devices', label: 'Devices' },
] as const;

const PARTS = {
  sites: { kind: 'sites', List: SiteList, Detail: SiteDetail, editor: 'SiteEditor', addLabel: 'Add site' },
  groups: { kind: 'groups', List: GroupList, Detail: GroupDetail, editor: 'GroupEditor', addLabel: 'Add group' },
  projects: {
    kind: 'projects',
    List: ProjectList,
    Detail: ProjectDetail,
    editor: 'ProjectEditor',
    addLabel: 'Add project',
  },
} as const;

export function SitesScreen({ route }: ScreenProps<'Sites'>): ReactNode {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const wide = useIsWide();
  const isAdmin = useHasRole('admin');
  const estate = useEstate('sites', 'groups', 'projects');
  const params: SitesParams = route.params ?? {};
  const list = SEGMENTS.find(({ value }) => value === params.list)?.value ?? 'sites';
  const part = list === 'devices' ? undefined : PARTS[list];
  const hasEntries = !!part && estate[part.kind].size > 0;
  const split = wide && hasEntries;
  const openId = split && estate[part.kind].has(params.open ?? '') ? params.open : undefined;
  const show = useCallback((shown: SitesParams) => navigation.setParams(shown), [navigation]);
  const open = useCallback(
    (id: string) => (wide ? show({ open: id }) : part && navigation.navigate(DETAIL_SCREENS[part.kind], { id })),
    [wide, part, show, navigation],
  );

  return (
    <View style={styles.panes}>
      <View style={split ? [styles.list, { borderColor: palette.border }] : styles.fill}>
        <Screen
          holdsList
          title="Sites"
          header={
            <Row gap="none">
              <Column fill>
                <OrgHeader />
              </Column>
              <FilesMenu list={list} />
            </Row>
          }
          floating={
            isAdmin &&
            hasEntries && <FloatingButton label={part.addLabel} onPress={() => navigation.navigate(part.editor)} />
          }
        >
          <Segmented
            label="List"
            options={SEGMENTS}
            value={list}
            onChange={(value) => show({ list: value, open: undefined })}
          />
          {!part && <DeviceList />}
          {part && !estate.loaded && <EstatePlaceholder />}
          {part && estate.loaded && <part.List openId={openId} opensFirst={split && !openId} onOpen={open} />}
        </Screen>
      </View>
      {split && (
        <View role="region" aria-label="Details" style={[styles.fill, { backgroundColor: palette.background }]}>
          <InSidePanel value>{openId && <part.Detail id={openId} />}</InSidePanel>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderRightWidth: 1 },
  fill: { flex: 1 },
});
