import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, IconTile, MemberAvatar, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useNow } from '../../../lib/useNow';
import { createStyles, useTheme } from '../../../theme';
import { describeAction } from '../lib/actionDetails';
import { ActionButtons, ActionOutcome } from './ActionFooter';

const EXPIRY_CHECK_INTERVAL_MS = 15_000;
const AVATAR_SIZE = 24;

function DetailRow({ icon: Icon, label, value, members = [], hasLongLabel = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row wrap={!hasLongLabel} style={styles.row}>
      <Row gap={10} style={[styles.label, hasLongLabel && styles.longLabel]}>
        <Icon size={18} color={colors.muted} />
        <AppText color={hasLongLabel ? 'title' : 'muted'} style={styles.text}>
          {label}
        </AppText>
      </Row>
      <Column gap={6} style={[styles.values, !hasLongLabel && styles.wideValues]}>
        {Boolean(value) && (
          <AppText variant="label" align="right" isTabular>
            {value}
          </AppText>
        )}
        {members.map(({ id, name }) => (
          <Row key={id} gap={6} style={styles.member}>
            <MemberAvatar memberId={id} name={name} size={AVATAR_SIZE} />
            <AppText variant="label" style={styles.text}>
              {name}
            </AppText>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

export function ActionCard({ action }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { icon, title, rows } = describeAction(action, t, useFormat());
  const now = useNow(action.status === 'pending' ? EXPIRY_CHECK_INTERVAL_MS : null);
  const status =
    action.status === 'pending' && now >= Date.parse(action.expiresAt) ? 'expired' : action.status;
  const isPending = status === 'pending';

  return (
    <Card style={[styles.card, isPending && styles.pendingCard]}>
      <Row gap={10}>
        <IconTile icon={icon} size={40} tone={isPending || status === 'confirmed' ? 'brand' : 'grey'} />
        <Column fill>
          <AppText variant="overline">{t(`actions.${action.kind}`)}</AppText>
          <AppText variant="cardTitle">{title}</AppText>
        </Column>
      </Row>
      {rows.map((row, index) => (
        <DetailRow key={index} {...row} />
      ))}
      {isPending ? (
        <ActionButtons actionId={action.id} />
      ) : (
        <ActionOutcome status={status} result={action.result} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  card: { gap: 12, borderWidth: 1, borderColor: colors.border },
  pendingCard: { borderColor: tones.brand.text },
  row: { alignItems: 'flex-start', columnGap: 12, rowGap: 2 },
  label: { minHeight: AVATAR_SIZE, maxWidth: '100%' },
  longLabel: { flex: 1 },
  text: { flexShrink: 1 },
  values: { minHeight: AVATAR_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  wideValues: { flexGrow: 1, maxWidth: '100%' },
  member: { maxWidth: '100%' },
}));
