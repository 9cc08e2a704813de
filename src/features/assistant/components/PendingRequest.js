import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText, Column, Notice, Row } from '../../../components';
import { translateError } from '../../../i18n';
import { useTheme } from '../../../theme';
import { buildUserMessage } from '../lib/messagePages';
import { Bubble } from './Bubble';
import { MessageItem } from './MessageItem';

/** The message that has no reply yet. `request` is `useRequest`'s. */
export function PendingRequest({ request }) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  return (
    <Column gap={10}>
      <MessageItem message={buildUserMessage(request.message)} />
      {!request.isPending ? (
        <Notice
          title={t('noAnswer')}
          message={request.error && translateError(request.error)}
          actions={[
            { label: t('retry'), onPress: request.retryMessage },
            { label: t('delete'), onPress: request.discardMessage },
          ]}
        />
      ) : (
        <Bubble aria-live="polite">
          <Row>
            <ActivityIndicator size="small" color={colors.brand} />
            <AppText variant="message" color="muted">
              {t('thinking')}
            </AppText>
          </Row>
        </Bubble>
      )}
    </Column>
  );
}
