import { Appearance } from 'react-native';

import { setSystemColorScheme } from './systemAppearance';

test.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
])('the preference %s sets the scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  setSystemColorScheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
