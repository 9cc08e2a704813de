import { Linking } from 'react-native';

import { showToast } from '../components/toast';
import { i18n } from '../i18n';

/** Hands `url` to the browser, dialler or mail app, and says so if the phone has none for it. */
export function openExternalUrl(url) {
  return Linking.openURL(url).catch(() => showToast(i18n.t('noAppForLink'), { isError: true }));
}
