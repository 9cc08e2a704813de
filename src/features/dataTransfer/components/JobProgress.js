import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, ProgressRing } from '../../../components';

export function JobProgress({ job, title, message }) {
  const { t } = useTranslation('dataTransfer');
  // The ring turns green at 100%, but the job is not done until its transaction commits.
  const progress = Math.min(job.progress, 0.99);
  return (
    <Column gap={8} style={styles.container}>
      <View accessible role="progressbar" aria-label={title} aria-valuenow={Math.round(progress * 100)}>
        <ProgressRing progress={progress} size={104} />
      </View>
      <AppText role="heading" variant="header" align="center" style={styles.title}>
        {job.status === 'queued' ? t('queued') : title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  title: { marginTop: 8 },
});
