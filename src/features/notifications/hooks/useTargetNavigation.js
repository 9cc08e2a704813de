import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';

import { FeaturesContext } from '../../../components';
import { openTab } from '../../../lib/openScreen';

/** Returns `isTargetShown` and `openTarget`, which take a notification's `{screen, params}`. */
export function useTargetNavigation() {
  const navigation = use(NavigationContainerRefContext);
  const features = use(FeaturesContext);

  function isTargetShown({ screen, params = {} }) {
    const route = navigation.getCurrentRoute();
    return (
      route?.name === screen && Object.keys(params).every((name) => route.params?.[name] === params[name])
    );
  }

  function openTarget(target, action) {
    const params = action ? { ...target.params, action } : target.params;
    if (features.some(({ tab }) => tab?.name === target.screen)) {
      openTab(navigation, target.screen, params);
    } else if (isTargetShown(target)) {
      navigation.navigate(target.screen, params);
    } else {
      // On the root stack, so that the screen also covers an open drawer.
      navigation.dispatch({
        ...StackActions.push(target.screen, params),
        target: navigation.getRootState().key,
      });
    }
  }

  return { isTargetShown, openTarget };
}
