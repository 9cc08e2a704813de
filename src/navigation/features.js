// Each export is a feature's manifest; `routes.js` describes its fields.
export { authFeature } from '../features/auth';
export { filesFeature } from '../features/files';
export { chatsFeature } from '../features/chats';
export { myDayFeature } from '../features/myDay';
export { notificationsFeature } from '../features/notifications';
export { offlineFeature } from '../features/offline';
export { settingsFeature } from '../features/settings';
export { timerFeature } from '../features/timer';
export { wikiFeature } from '../features/wiki';
export { drivesFeature } from '../features/drives';
