// Each export is a feature's manifest; `routes.js` describes its fields.
export { accountFeature } from '../features/account';
export { administrationFeature } from '../features/administration';
export { authFeature } from '../features/auth';
export { filesFeature } from '../features/files';
export { chatsFeature } from '../features/chats';
export { calendarFeature } from '../features/calendar';
export { myDayFeature } from '../features/myDay';
export { notificationsFeature } from '../features/notifications';
export { offlineFeature } from '../features/offline';
export { peopleFeature } from '../features/people';
export { profilePhotoFeature } from '../features/profilePhoto';
export { settingsFeature } from '../features/settings';
export { taskAttachmentsFeature } from '../features/taskAttachments';
export { timerFeature } from '../features/timer';
export { wikiFeature } from '../features/wiki';
export { drivesFeature } from '../features/drives';
