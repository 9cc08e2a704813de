import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, Column, IconButton, Row } from '../../../components';
import { useMembership } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { spacing } from '../../../theme';

export function CalendarToolbar({ period, showsColleagues, onChangeShowsColleagues, onShift, onToday }) {
  const { t } = useTranslation('calendar');
  const department = useDirectoryRecord('departments', useMembership().departmentId);

  return (
    <Row gap={0} style={styles.toolbar}>
      <Row role="tablist" style={styles.scopes}>
        <Chip
          role="tab"
          label={t('scope.mine')}
          isSelected={!showsColleagues}
          onPress={() => onChangeShowsColleagues(false)}
        />
        <Column style={styles.colleagues}>
          <Chip
            role="tab"
            label={department?.name ?? t('scope.everyone')}
            isSelected={showsColleagues}
            onPress={() => onChangeShowsColleagues(true)}
          />
        </Column>
      </Row>
      <IconButton
        icon={ChevronLeft}
        size={20}
        color="muted"
        label={t(`previous.${period}`)}
        onPress={() => onShift(-1)}
      />
      <Button variant="link" label={t('today')} onPress={onToday} />
      <IconButton
        icon={ChevronRight}
        size={20}
        color="muted"
        label={t(`next.${period}`)}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: 4, paddingRight: 4 },
  scopes: { flex: 1, paddingLeft: spacing.gutter },
  colleagues: { flexShrink: 1 },
});
