import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, ListRow, RowGroup } from '../../../components';
import { spacing } from '../../../theme';

const EXAMPLES = [
  { key: 'planDay', icon: Sun, tone: 'amber' },
  { key: 'digest', icon: MessageCircle, tone: 'sky' },
  { key: 'overdue', icon: Flag, tone: 'red' },
  { key: 'newTask', icon: ListPlus, tone: 'green' },
  { key: 'newMeeting', icon: CalendarPlus, tone: 'violet' },
];

export function Introduction({ disabled, onSend }) {
  const { t } = useTranslation('assistant');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState icon={Sparkles} title={t('introduction.title')} message={t('introduction.message')} />
      <RowGroup>
        {EXAMPLES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`suggestions.${key}`)}
            disabled={disabled}
            onPress={() => onSend(t(`suggestions.${key}`))}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.gutter } });
