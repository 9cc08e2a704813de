import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';

import { extendStackRouter } from './stackRouter';

const OPTIONS = { routeNames: ['Shell', 'Form', 'Client', 'Task'], routeParamList: {}, routeGetIdList: {} };
const router = extendStackRouter(StackRouter({}));

/** Returns the names in the stack of `routeNames` after `action`. A route's key is its name. */
function applyAction(routeNames, action) {
  const routes = routeNames.map((name) => ({ key: name, name }));
  const state = {
    key: 'root',
    index: routes.length - 1,
    routeNames: OPTIONS.routeNames,
    routes,
    preloadedRoutes: [],
  };
  return router.getStateForAction(state, action, OPTIONS).routes.map((route) => route.name);
}

const goBackFromForm = { ...CommonActions.goBack(), source: 'Form' };
const replaceForm = { ...StackActions.replace('Client'), source: 'Form' };

test('a form on top goes back', () => {
  expect(applyAction(['Shell', 'Form'], goBackFromForm)).toEqual(['Shell']);
});

test('a form that was left closes no other screen', () => {
  expect(applyAction(['Shell', 'Task'], goBackFromForm)).toEqual(['Shell', 'Task']);
});

test('a form that was left does not replace the tabs', () => {
  expect(applyAction(['Shell'], replaceForm)).toEqual(['Shell']);
});

test('a covered form closes itself and not the screen above it', () => {
  expect(applyAction(['Shell', 'Form', 'Task'], goBackFromForm)).toEqual(['Shell', 'Task']);
});

test('a covered form replaces itself and not the screen above it', () => {
  expect(applyAction(['Shell', 'Form', 'Task'], replaceForm)).toEqual(['Shell', 'Client', 'Task']);
});

test("Android's back button, which has no source, closes the top screen", () => {
  expect(applyAction(['Shell', 'Form', 'Task'], CommonActions.goBack())).toEqual(['Shell', 'Form']);
});
