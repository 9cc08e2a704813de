import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Row } from '../../../../components';
import { addDays, convertToCalendarDate } from '../../../../domain/dates';
import { useFormat } from '../../../../i18n/useFormat';
import { useToday } from '../../../../store';
import { createStyles, radii, spacing } from '../../../../theme';
import { useMessagePreview } from '../../hooks/useMessagePreview';

export function DateSeparator({ instant }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLongDate } = useFormat();
  const today = useToday();
  const date = convertToCalendarDate(instant);
  const relativeLabels = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  return (
    <View style={styles.date}>
      <AppText variant="meta" style={styles.label}>
        {relativeLabels[date] ?? formatLongDate(date)}
      </AppText>
    </View>
  );
}

export function UnreadDivider() {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  return (
    <Row gap={10} style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="meta" color="brandText" style={styles.label}>
        {t('unreadMessages')}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

export function SystemLine({ message }) {
  const getPreview = useMessagePreview();
  return (
    <AppText variant="meta" align="center" style={useStyles().systemLine}>
      {getPreview(message)}
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  date: {
    alignSelf: 'center',
    marginTop: 12,
    marginBottom: 2,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  label: { fontWeight: '700' },
  divider: { marginTop: 10, marginBottom: 2, paddingHorizontal: spacing.gutter },
  line: { flex: 1, height: 1, backgroundColor: colors.brand, opacity: 0.4 },
  systemLine: { paddingHorizontal: 32, paddingVertical: 2 },
}));
