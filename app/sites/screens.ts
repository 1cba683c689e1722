import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';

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
  Sites: { component: deferred('SitesScreen'), path: '' },
  SiteDetail: { component: deferred('SiteDetailScreen'), path: 'site/:id' },
  SiteEditor: { component: deferred('SiteEditorScreen'), path: 'site-editor', role: 'admin' },
  AreaEditor: { component: deferred('AreaEditorScreen'), path: 'area/:id', role: 'admin' },
  GroupDetail: { component: deferred('GroupDetailScreen'), path: 'group/:id' },
  GroupEditor: { component: deferred('GroupEditorScreen'), path: 'group-editor', role: 'admin' },
  GroupRuleEditor: { component: deferred('GroupRuleEditorScreen'), path: 'group-rule', role: 'operator' },
  ProjectDetail: { component: deferred('ProjectDetailScreen'), path: 'project/:id' },
  ProjectEditor: { component: deferred('ProjectEditorScreen'), path: 'project-editor', role: 'admin' },
};
