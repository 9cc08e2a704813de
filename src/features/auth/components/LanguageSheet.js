import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { OptionSheet } from '../../../components';
import { LANGUAGE_NAMES } from '../../../i18n';
import { preferencesChanged } from '../../../store';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function LanguageSheet({ onClose }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <OptionSheet
      title={t('language')}
      options={OPTIONS}
      value={i18n.language}
      onChange={(language) => dispatch(preferencesChanged({ language }))}
      onClose={onClose}
    />
  );
}
