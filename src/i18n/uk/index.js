export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as errors } from './errors.json';
export { default as myDay } from './myDay.json';
export { default as offline } from './offline.json';
export { default as settings } from './settings.json';
export { default as timer } from './timer.json';
