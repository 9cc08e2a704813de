import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '../../i18n';
import { createStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** Fills the space that it is given. Without `onAction` it has no button. */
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
  return (
    <View style={styles.container}>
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
    </View>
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
      onAction={onRetry}
    />
  );
}

const useStyles = createStyles(({ tones }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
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
