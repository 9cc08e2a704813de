import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '../../../components';
import { useMembership } from '../../../store';
import { isRingingFor } from '../lib/callState';
import { useCallManager } from './useCalls';

/** Carries out the Accept or Decline of a notification, which opens the conversation with `action`. */
export function useNotificationAction(chatId) {
  const navigation = useNavigation();
  const manager = useCallManager();
  const { memberId } = useMembership();
  const { action } = useRoute().params;

  const runAction = useEffectEvent(async () => {
    navigation.setParams({ action: undefined });
    await manager.refreshCalls();
    const call = manager.getState().ongoingCalls.find((ongoingCall) => ongoingCall.chatId === chatId);
    if (call && isRingingFor(call, memberId)) {
      await (action === 'accept' ? manager.acceptCall(call) : manager.declineCall(call));
    } else if (!call && action === 'accept') {
      showErrorToast({ code: 'call_ended' });
    }
  });

  useEffect(() => {
    if (action === 'accept' || action === 'decline') {
      runAction().catch(showErrorToast);
    }
  }, [action]);
}
