import { GroupDetailScreen } from '../groups/GroupDetail';
import { GroupEditorScreen } from '../groups/GroupEditorScreen';
import { GroupRuleEditorScreen } from '../groups/GroupRuleEditorScreen';
import type { ScreenList } from '../navigation/screenList';
import { SiteDetailScreen } from './detail/SiteDetail';
import { AreaEditorScreen } from './editor/AreaEditorScreen';
import { SiteEditorScreen } from './editor/SiteEditorScreen';
import { ProjectDetailScreen } from './projects/ProjectDetail';
import { ProjectEditorScreen } from './projects/ProjectEditorScreen';
import { SitesScreen } from './SitesScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    GroupDetail: { id: string };
    GroupEditor: { id?: string } | undefined;
    GroupRuleEditor: { id?: string; groupId?: string };
    ProjectDetail: { id: string };
    ProjectEditor: { id?: string } | undefined;
  }
}

export const siteScreens: ScreenList = {
  Sites: { component: SitesScreen, path: '' },
  SiteDetail: { component: SiteDetailScreen, path: 'site/:id' },
  SiteEditor: { component: SiteEditorScreen, path: 'site-editor', role: 'admin' },
  AreaEditor: { component: AreaEditorScreen, path: 'area/:id', role: 'admin' },
  GroupDetail: { component: GroupDetailScreen, path: 'group/:id' },
  GroupEditor: { component: GroupEditorScreen, path: 'group-editor', role: 'admin' },
  GroupRuleEditor: { component: GroupRuleEditorScreen, path: 'group-rule', role: 'operator' },
  ProjectDetail: { component: ProjectDetailScreen, path: 'project/:id' },
  ProjectEditor: { component: ProjectEditorScreen, path: 'project-editor', role: 'admin' },
};
