import { i18n } from '../../../i18n';

/** "2 projects · 7 open tasks". */
export function describeClient({ projectCount, openTaskCount }) {
  return [
    i18n.t('clients:projectCount', { count: projectCount }),
    i18n.t('clients:openTaskCount', { count: openTaskCount }),
  ].join(' · ');
}
