import { randomUUID } from 'expo-crypto';

import { sendRequest } from '../../src/api';
import { showToast } from '../../src/components';
import { createFakePushGateway } from './fakePushGateway';

const SCRIPTS = {
  message: { kind: 'message', group: 'chat', category: null, body: 'Do you have five minutes?' },
  call: { kind: 'call', group: 'call', category: 'incoming_call', body: 'Incoming audio call' },
};

/** The fake gateway of the dev entries. `emitScripted('message' | 'call')` pushes from the first chat. */
export function createScriptedPushGateway({ isTrayVisible = true, isGranted } = {}) {
  const showAsToast = (notification) =>
    showToast(`${notification.title}: ${notification.body}`, {
      action: { label: 'Open', onPress: () => gateway.tap(notification) },
    });
  const gateway = createFakePushGateway({
    token: `dev-${randomUUID()}`,
    isGranted,
    onPresent: isTrayVisible ? showAsToast : undefined,
  });

  gateway.emitScripted = async (scriptName) => {
    const [member, chats] = await Promise.all([sendRequest({ url: '/me' }), sendRequest({ url: '/chats' })]);
    const [chat] = chats.items;
    gateway.emitPush({
      ...SCRIPTS[scriptName],
      id: randomUUID(),
      workspaceId: member.workspaceId,
      title: chat.title,
      target: { screen: 'Conversation', params: { chatId: chat.id } },
    });
  };
  return gateway;
}
