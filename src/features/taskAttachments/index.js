import { AttachmentsCard } from './components/AttachmentsCard';

export const taskAttachmentsFeature = { slots: { taskSections: AttachmentsCard } };
