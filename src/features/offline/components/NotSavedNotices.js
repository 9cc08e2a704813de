import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice, showToast } from '../../../components';
import { translateError } from '../../../i18n';
import {
  reapplyRejection,
  rejectionRemoved,
  restoreRejection,
  selectCanReapply,
  selectRejections,
} from '../../../sync';
import { ChangeDetails } from './ChangeDetails';

function NotSavedNotice({ rejection }) {
  const { t } = useTranslation('offline');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, type, payload, errorCode } = rejection;
  const canReapply = useSelector((state) => selectCanReapply(state, rejection));
  const cause = errorCode === 'conflict' ? t('changedByColleague') : translateError({ code: errorCode });

  function discardChange() {
    dispatch(rejectionRemoved(id));
    showToast(t('discarded'), {
      action: { label: t('undo'), onPress: () => dispatch(restoreRejection(rejection)) },
    });
  }

  return (
    <Notice
      title={t('notSaved')}
      message={`${t(`changes.${type}`, { title: payload.taskTitle ?? payload.boardName })} ${cause}`}
      actions={[
        canReapply && { label: t('applyAgain'), onPress: () => dispatch(reapplyRejection(rejection)) },
        type === 'createTask' && {
          label: t('edit'),
          onPress: () => navigation.navigate('TaskForm', { rejectedTaskId: payload.taskId }),
        },
        { label: t('discard'), onPress: discardChange },
      ].filter(Boolean)}
    >
      <ChangeDetails type={type} payload={payload} />
    </Notice>
  );
}

export function NotSavedNotices() {
  return useSelector(selectRejections).map((rejection) => (
    <NotSavedNotice key={rejection.id} rejection={rejection} />
  ));
}
