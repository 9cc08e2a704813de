import { NotSavedNotices } from './components/NotSavedNotices';
import { StatusStrips } from './components/StatusStrips';

export { FirstLoadState } from './components/FirstLoadState';
export { WaitingPill } from './components/WaitingPill';

export const offlineFeature = { order: 1, slots: { screenTop: StatusStrips, myDayNotices: NotSavedNotices } };
