import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildRules,
  FormScreen,
  REQUIRED,
  SelectField,
  TextField,
  useMemberOptions,
} from '../../../components';
import { useMembership } from '../../../store';
import { useDirectory } from '../../../sync';
import { useCreateChat } from '../hooks/useChatMutations';

const MAX_NAMED_MEMBER_COUNT = 3;

/** Creates a team or client chat. Params: `kind`, and optionally `clientId`. */
export function ChatFormScreen({ navigation, route }) {
  const { kind = 'team', clientId = null } = route.params ?? {};
  const { t } = useTranslation('chats');
  const { memberId } = useMembership();
  const { clients, members } = useDirectory();
  const colleagueOptions = useMemberOptions().filter((option) => option.value !== memberId);
  const clientOptions = clients
    .filter((client) => !client.isArchived || client.id === clientId)
    .map((client) => ({ value: client.id, label: client.name }));
  const [id] = useState(randomUUID);
  const form = useForm({
    defaultValues: { memberIds: [], ...(kind === 'team' ? { title: '' } : { clientId }) },
  });
  const creation = useCreateChat();

  async function createChat(values) {
    try {
      const chat = await creation.mutateAsync({ id, kind, ...values });
      navigation.replace('Conversation', { chatId: chat.id });
    } catch (error) {
      if (error.code !== 'client_chat_exists') {
        throw error;
      }
      const chatMembers = members.filter((member) => error.serverRecord.memberIds.includes(member.id));
      const names = chatMembers.slice(0, MAX_NAMED_MEMBER_COUNT).map((member) => member.name);
      form.setError('clientId', { message: t('form.askToJoin', { names: names.join(', ') }) });
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(`form.${kind}.title`)}
      submitLabel={t('form.submit')}
      onSubmit={createChat}
    >
      {kind === 'team' ? (
        <TextField
          control={form.control}
          name="title"
          rules={buildRules('ChatCreate', 'title')}
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
        />
      ) : (
        <SelectField
          control={form.control}
          name="clientId"
          rules={REQUIRED}
          label={t('form.clientLabel')}
          hint={t('form.clientHint')}
          options={clientOptions}
        />
      )}
      <SelectField
        isMultiple
        control={form.control}
        name="memberIds"
        label={t('members')}
        hint={t('form.membersHint')}
        options={colleagueOptions}
      />
    </FormScreen>
  );
}
