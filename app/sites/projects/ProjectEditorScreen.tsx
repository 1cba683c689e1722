import { useMemo, useState, type ReactNode } from 'react';

import { FormMultiSelect, FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { MissingScreen } from '@/components/ReadView';
import { changesBetween } from '@/domain/patches';
import { createProject } from '@/domain/sites/calls';
import type { Project } from '@/domain/sites/schemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity, useEstate, useListing } from '@/hooks/useEstate';
import { addProject, changeProject } from '@/store/writes/sites';

import { useShowAdded } from '../shared/opening';

function ProjectForm({ project }: { project: Project | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const showAdded = useShowAdded('projects');
  const { projects } = useEstate('projects');
  const { all } = useListing('sites');
  const ownSites = useMemo(() => all.filter((site) => !site.shared_by), [all]);
  const options = useMemo(
    () =>
      ownSites.map((site) => ({
        value: site.id,
        label: site.name,
        detail: [site.location_label, projects.get(site.project_id ?? '')?.name].filter(Boolean).join(' · '),
      })),
    [ownSites, projects],
  );
  const [start] = useState(() => ({
    name: project?.name ?? '',
    site_ids: ownSites.filter((site) => site.project_id === project?.id).map(({ id }) => id),
  }));
  const form = useAppForm(createProject.body, start, async (values) => {
    if (!project) return showAdded(await addProject(values));
    await changeProject(project, changesBetween(start, values));
    navigation.goBack();
  });
  return (
    <FormScreen form={form} title={project ? 'Edit project' : 'Add project'}>
      <FormText form={form} name="name" label="Name" />
      <FormMultiSelect
        form={form}
        name="site_ids"
        label="Sites"
        placeholder="None yet"
        options={options}
        hint="A site is in one project at a time, so choosing it here moves it."
      />
    </FormScreen>
  );
}

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>): ReactNode {
  const id = route.params?.id;
  const project = useEntity('projects', id);
  return id && !project ? <MissingScreen thing="Project" /> : <ProjectForm key={id} project={project} />;
}
