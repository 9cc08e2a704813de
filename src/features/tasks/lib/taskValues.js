import { FIRST_COLUMN_KEY } from '../../../domain/columns';

const EMPTY_TASK = {
  title: '',
  description: '',
  boardId: null,
  status: FIRST_COLUMN_KEY,
  performerId: null,
  deadline: null,
  estimateMin: 0,
  clientId: null,
  projectId: null,
  checklist: [],
};

export const EMPTY_TEMPLATE = { title: '', description: '', estimateMin: 0, checklist: [] };

/** Returns the task form's values for a task, or for any part of one. No estimate is an empty field. */
export function convertToFormValues(task) {
  const entries = Object.entries(EMPTY_TASK).map(([name, emptyValue]) => [name, task[name] ?? emptyValue]);
  return { ...Object.fromEntries(entries), estimateMin: task.estimateMin || null };
}

/** Returns the values of the task form or the template form as the server stores them. */
export function normalizeFormValues(values) {
  const checklist = values.checklist
    .map((item) => ({ title: item.title.trim(), done: item.done }))
    .filter((item) => item.title !== '');
  return { ...values, title: values.title.trim(), estimateMin: values.estimateMin ?? 0, checklist };
}

/** Returns the form values that `template` fills in. */
export function convertTemplateToValues({ title, description, estimateMin, checklist }) {
  return {
    title,
    description,
    estimateMin: estimateMin || null,
    checklist: checklist.map((itemTitle) => ({ title: itemTitle, done: false })),
  };
}
