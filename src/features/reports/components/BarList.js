import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Column, ProgressBar, Row, RowGroup, Touchable } from '../../../components';

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_STEP = 40;

function BarRow({ title, subtitle, value, progress, color, leading, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      {leading}
      <Column fill gap={6}>
        <Row>
          <AppText variant="item" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="label" isTabular>
            {value}
          </AppText>
        </Row>
        <ProgressBar progress={progress} color={color} label={title} />
        {Boolean(subtitle) && <AppText variant="meta">{subtitle}</AppText>}
      </Column>
    </Container>
  );
}

/** Each of `rows` is `{id, title, value, progress, subtitle?, color?, leading?, onPress?}`. */
export function BarList({ rows }) {
  const { t } = useTranslation('reports');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      {rows.slice(0, rowCount).map(({ id, ...row }) => (
        <BarRow key={id} {...row} />
      ))}
      {rows.length > rowCount && (
        <Button
          variant="link"
          icon={ChevronDown}
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  title: { flex: 1 },
});
