import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from '../../../api';
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from '../api/templatesApi';

const TEMPLATES_KEY = ['taskTemplates'];

export const useTemplates = () => useQuery({ queryKey: TEMPLATES_KEY, queryFn: listTemplates });
export const useCreateTemplate = () => useApiMutation(createTemplate, [TEMPLATES_KEY]);
export const useUpdateTemplate = () => useApiMutation(updateTemplate, [TEMPLATES_KEY]);
export const useDeleteTemplate = () => useApiMutation(deleteTemplate, [TEMPLATES_KEY]);
