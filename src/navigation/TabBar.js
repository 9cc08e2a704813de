import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, SlidingThumb, Touchable } from '../components';
import { createStyles, radii, useTheme } from '../theme';
import { TABS } from './routes';

function TabButton({ tab: { icon: Icon, labelKey, Badge }, isSelected, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const color = isSelected ? tones.active.text : colors.muted;
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View>
        <Icon size={21} color={color} />
        {Badge && (
          <View style={styles.badge}>
            <Badge />
          </View>
        )}
      </View>
      <AppText variant="pill" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    // A stack listens to this event to return to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.tabs}>
        <SlidingThumb index={state.index} count={state.routes.length} style={styles.capsule} />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tab={TABS[index]}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  bar: { paddingTop: 7, paddingHorizontal: 6, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  capsule: { borderRadius: radii.round, backgroundColor: tones.active.fill },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: -6, left: 13, flexDirection: 'row', width: 40 },
}));
