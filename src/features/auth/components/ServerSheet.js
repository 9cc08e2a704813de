import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { createSubmitHandler, Sheet, SubmitButton, TextField } from '../../../components';
import { serverUrlChanged } from '../../../store';
import { parseServerUrl } from '../lib/parseServerUrl';

export function ServerSheet({ serverUrl, onClose }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { address: serverUrl } });

  function saveAddress({ address }) {
    dispatch(serverUrlChanged(parseServerUrl(address)));
    onClose();
  }

  return (
    <Sheet title={t('server.title')} onClose={onClose}>
      <TextField
        control={form.control}
        name="address"
        rules={{ validate: (address) => parseServerUrl(address) !== null || t('server.invalid') }}
        label={t('server.address')}
        hint={t('server.hint')}
        placeholder="crewday.example.com"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={createSubmitHandler(form, saveAddress)}
      />
      <SubmitButton form={form} onSubmit={saveAddress} label={t('save')} />
    </Sheet>
  );
}
