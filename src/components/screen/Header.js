import { DrawerActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';

/**
 * With `isRoot` it has the drawer button and a centred title; otherwise Back and a leading title.
 * `title` may be an element. `children` go below the title row, such as chips or a search field.
 */
export function Header({ title, isRoot = false, actions, onBack, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  const titleElement =
    typeof title === 'string' ? (
      <AppText
        role="heading"
        variant="header"
        color={isRoot ? 'brandText' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
    ) : (
      title
    );

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.titleRow}>
        <View style={isRoot && styles.side}>
          {isRoot ? (
            <IconButton
              icon={Menu}
              label={t('openMenu')}
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
          ) : (
            <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack ?? (() => navigation.goBack())} />
          )}
        </View>
        <View style={isRoot ? styles.centredTitle : styles.leadingTitle}>{titleElement}</View>
        <View style={[styles.actions, isRoot && styles.side]}>{actions}</View>
      </View>
      {children && <View style={styles.extra}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  titleRow: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE * 2 },
  centredTitle: { flexShrink: 1 },
  leadingTitle: { flex: 1, marginHorizontal: 6 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  extra: { gap: 6, paddingHorizontal: spacing.gutter, paddingBottom: 8 },
}));
