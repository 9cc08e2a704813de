import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components';
import {
  fetchNotificationSettings,
  notificationKeys,
  updateNotificationSetting,
} from '../api/notificationsApi';

export function useNotificationSettings() {
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: [...notificationKeys.settings, language],
    queryFn: () => fetchNotificationSettings(language),
    select: (list) => list.items,
  });
}

/** Returns `[isEnabled, setEnabled]`. The new value shows at once, and reverts if it cannot be saved. */
export function useSettingToggle({ kind, enabled }) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (isEnabled) => updateNotificationSetting({ kind, enabled: isEnabled }),
    // Quick toggles reach the server in order.
    scope: { id: `notificationSetting:${kind}` },
    onSuccess: (savedSetting) =>
      queryClient.setQueriesData(
        { queryKey: notificationKeys.settings },
        (list) =>
          list && {
            items: list.items.map((item) =>
              item.kind === kind ? { ...item, enabled: savedSetting.enabled } : item,
            ),
          },
      ),
    onError: showErrorToast,
  });
  return [mutation.isPending ? mutation.variables : enabled, mutation.mutate];
}
