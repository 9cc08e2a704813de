import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  buildRules,
  Button,
  ListRow,
  Row,
  Sheet,
  showToast,
  SubmitButton,
  TextField,
} from '../../../components';
import { useIsOnline } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useReviewAbsence } from '../hooks/useCalendarMutations';

function ReviewSheet({ initialAbsence, decision, onClose }) {
  // A refetch must not replace the version that the reviewer is deciding on.
  const [absence] = useState(initialAbsence);
  const { t } = useTranslation('calendar');
  const { formatAbsenceError, formatAbsenceDates } = useCalendarFormat();
  const member = useDirectoryRecord('members', absence.creatorId);
  const { mutateAsync: reviewAbsence } = useReviewAbsence();
  const form = useForm({ defaultValues: { comment: '' } });

  async function sendDecision({ comment }) {
    try {
      await reviewAbsence({ eventId: absence.id, decision, comment, updatedAt: absence.updatedAt });
    } catch (error) {
      form.setError('root.server', { message: formatAbsenceError(error) });
      return;
    }
    showToast(t(`review.${decision}.done`));
    onClose();
  }

  return (
    <Sheet
      title={t(`review.${decision}.prompt`)}
      subtitle={`${member?.name ?? ''} · ${formatAbsenceDates(absence)}`}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="comment"
        label={t('review.comment')}
        placeholder={t('optional')}
        rules={buildRules('AbsenceReview', 'comment')}
      />
      <SubmitButton
        form={form}
        onSubmit={sendDecision}
        variant={decision === 'approve' ? 'primary' : 'danger'}
        label={t(`review.${decision}.action`)}
      />
    </Sheet>
  );
}

export function ReviewButtons({ absence }) {
  const { t } = useTranslation('calendar');
  const isOnline = useIsOnline();
  const [decision, setDecision] = useState(null);

  return (
    <Row wrap gap={10}>
      <Button
        variant="neutral"
        icon={X}
        label={t('review.reject.action')}
        disabled={!isOnline}
        onPress={() => setDecision('reject')}
        style={styles.button}
      />
      <Button
        icon={Check}
        label={t('review.approve.action')}
        disabled={!isOnline}
        onPress={() => setDecision('approve')}
        style={styles.button}
      />
      {decision && (
        <ReviewSheet initialAbsence={absence} decision={decision} onClose={() => setDecision(null)} />
      )}
    </Row>
  );
}

/** Rejects an approved absence, or approves a rejected one. */
export function ReverseDecisionRow({ absence }) {
  const { t } = useTranslation('calendar');
  const isOnline = useIsOnline();
  const [decision, setDecision] = useState(null);
  const oppositeDecision = absence.absenceStatus === 'approved' ? 'reject' : 'approve';

  return (
    <>
      <ListRow
        icon={oppositeDecision === 'reject' ? X : Check}
        title={t(`review.${oppositeDecision}.reverse`)}
        trailing={null}
        disabled={!isOnline}
        onPress={() => setDecision(oppositeDecision)}
      />
      {decision && (
        <ReviewSheet initialAbsence={absence} decision={decision} onClose={() => setDecision(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minHeight: 46 } });
