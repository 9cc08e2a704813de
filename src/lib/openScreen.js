export const getTabRouteName = (screenName) => `${screenName}Tab`;

/** Opens a tab's first screen from anywhere. Every other screen opens with `navigation.navigate(name)`. */
export function openTab(navigation, screenName, params) {
  const tabParams = {
    screen: getTabRouteName(screenName),
    params: { screen: screenName, params, pop: true },
  };
  navigation.navigate('Shell', { screen: 'Tabs', params: tabParams }, { pop: true });
}
