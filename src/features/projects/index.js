import FolderKanban from 'lucide-react-native/icons/folder-kanban';

import { restrictToAdmins } from '../../components';
import { TaskLinkFields } from './components/TaskLinkFields';
import { TaskLinkRows } from './components/TaskLinkRows';
import { ProjectFormScreen } from './screens/ProjectFormScreen';
import { ProjectScreen } from './screens/ProjectScreen';
import { ProjectsScreen } from './screens/ProjectsScreen';

export { projectKeys } from './api/queryKeys';
export { LinkedTaskList } from './components/LinkedTaskList';
export { ProjectCard } from './components/ProjectCard';
export { ProjectList } from './components/ProjectList';
export { useProjects } from './hooks/useProjects';

export const projectsFeature = {
  order: 45,
  sections: [
    {
      name: 'Projects',
      screen: ProjectsScreen,
      labelKey: 'projects:title',
      icon: FolderKanban,
      tone: 'blue',
      group: 'company',
    },
  ],
  screens: { Project: ProjectScreen },
  fullScreens: { ProjectForm: restrictToAdmins(ProjectFormScreen) },
  slots: { taskDetailRows: TaskLinkRows, taskFormFields: TaskLinkFields },
};
