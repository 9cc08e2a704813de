import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText, Column, Notice, Row } from '../../../components';
import { translateError } from '../../../i18n';
import { useTheme } from '../../../theme';
import { buildUserMessage } from '../lib/messagePages';
import { Bubble } from './Bubble';
import { MessageItem } from './MessageItem';

/** The message that has no reply yet. `request` is the mutation of `useSendMessage`. */
export function PendingRequest({ request }) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  return (
    <Column gap={10}>
      <MessageItem message={buildUserMessage(request.variables)} />
      {request.isError ? (
        <Notice
          title={t('noAnswer')}
          message={translateError(request.error)}
          actions={[
            { label: t('retry'), onPress: () => request.mutate(request.variables) },
            { label: t('discard'), onPress: request.reset },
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
