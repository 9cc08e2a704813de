import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { extendStackRouter } from './stackRouter';

const Stack = createNativeStackNavigator();

/** A native stack of `screens` by route name. Each screen draws its own header. */
export function ScreenStack({ screens, initialRouteName }) {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      UNSTABLE_router={extendStackRouter}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
