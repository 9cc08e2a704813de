import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ChipBar, Column, IconButton, Row } from '../../../components';
import { useMembership } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { spacing } from '../../../theme';

export function CalendarToolbar({ period, showsColleagues, onChangeShowsColleagues, onShift, onToday }) {
  const { t } = useTranslation('calendar');
  const department = useDirectoryRecord('departments', useMembership().departmentId);
  const scopeOptions = [
    { value: false, label: t('scope.mine') },
    { value: true, label: department?.name ?? t('scope.everyone') },
  ];

  return (
    <Row gap={0} style={styles.toolbar}>
      <Column fill style={styles.scopes}>
        <ChipBar options={scopeOptions} value={showsColleagues} onChange={onChangeShowsColleagues} />
      </Column>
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
  scopes: { paddingHorizontal: spacing.gutter },
});
