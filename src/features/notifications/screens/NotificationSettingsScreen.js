import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  SwitchRow,
} from '../../../components';
import { useIsOnline, useMembership } from '../../../store';
import { PermissionNotice } from '../components/PermissionNotice';
import { useNotificationSettings, useSettingToggle } from '../hooks/useNotificationSettings';
import { getAppearance } from '../lib/groups';

function SettingRow({ setting }) {
  const isOnline = useIsOnline();
  const [isEnabled, setEnabled] = useSettingToggle(setting);
  return (
    <SwitchRow
      {...getAppearance(setting)}
      title={setting.label}
      value={isEnabled}
      disabled={!isOnline}
      onChange={(value) => setEnabled(value)}
    />
  );
}

function SettingGroups({ settings }) {
  const { t } = useTranslation('notifications');
  const groups = [...new Set(settings.map((setting) => setting.group))];
  return groups.map((group) => (
    <Fragment key={group}>
      <SectionHeader variant="overline" title={t([`groups.${group}`, 'groups.workspace'])} />
      <RowGroup>
        {settings
          .filter((setting) => setting.group === group)
          .map((setting) => (
            <SettingRow key={setting.kind} setting={setting} />
          ))}
      </RowGroup>
    </Fragment>
  ));
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const membership = useMembership();
  const query = useNotificationSettings();
  return (
    <Screen title={t('settings.title')}>
      <QueryView query={query}>
        {(settings) => (
          <ScrollBody onRefresh={query.refetch}>
            <PermissionNotice />
            <AppText color="muted">{t('settings.scope', { workspace: membership.name })}</AppText>
            <SettingGroups settings={settings} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
