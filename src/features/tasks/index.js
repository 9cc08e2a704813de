import { restrictToAdmins } from '../../components';
import { OpenTaskRow } from './components/OpenTaskRow';
import { TaskLiveUpdates } from './components/TaskLiveUpdates';
import { TemplatesAdministrationRow } from './components/TemplatesAdministrationRow';
import { TaskFormScreen } from './screens/TaskFormScreen';
import { TaskScreen } from './screens/TaskScreen';
import { TemplateFormScreen } from './screens/TemplateFormScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';
import { TimeEntryFormScreen } from './screens/TimeEntryFormScreen';

export { DirectoryLoader } from './components/DirectoryLoader';
export { MoveTaskSheet } from './components/MoveTaskSheet';
export { TaskCard } from './components/TaskCard';
export { useMoveTask } from './hooks/useMoveTask';
export { usePerformerOptions, useUnassignedOption } from './hooks/usePerformerOptions';

export const tasksFeature = {
  order: 21,
  screens: { TaskTemplates: TemplatesScreen },
  fullScreens: {
    Task: TaskScreen,
    TaskForm: TaskFormScreen,
    TaskTemplateForm: restrictToAdmins(TemplateFormScreen),
    TimeEntryForm: TimeEntryFormScreen,
  },
  slots: {
    administrationRows: TemplatesAdministrationRow,
    planItemActions: OpenTaskRow,
    workspaceOverlay: TaskLiveUpdates,
  },
};
