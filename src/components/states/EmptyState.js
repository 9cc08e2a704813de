import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { translateError } from '../../i18n';
import { createStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FLOATING_BUTTON_CLEARANCE, HasFloatingButtonContext } from '../screen/floatingButtonClearance';

/** The record is gone or no longer allowed, so a retry cannot help. */
export const isAccessLost = (error) => [403, 404].includes(error?.status);

/** Fills the space that it is given, and scrolls if that is too little. Without `onAction` it has no button. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  actionLabel,
  actionIcon = Plus,
  onAction,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasFloatingButton = use(HasFloatingButtonContext);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, hasFloatingButton && styles.aboveFloatingButton]}
    >
      <View style={styles.circle}>
        <Icon size={32} color={colors.brand} />
      </View>
      <AppText role="heading" variant="header" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
      {onAction && (
        <Button label={actionLabel} icon={actionIcon} onPress={() => onAction()} style={styles.action} />
      )}
      {children}
    </ScrollView>
  );
}

export function NoMatchState({ query }) {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message', { query })} />;
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error?.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={isOffline ? t('offline') : t('loadFailed')}
      message={translateError(error)}
      actionLabel={t('retry')}
      actionIcon={RotateCw}
      onAction={isAccessLost(error) ? undefined : onRetry}
    />
  );
}

const useStyles = createStyles(({ tones }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  circle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: 40,
    backgroundColor: tones.brand.fill,
  },
  action: { marginTop: 10 },
}));
