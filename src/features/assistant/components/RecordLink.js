import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plane from 'lucide-react-native/icons/plane';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import User from 'lucide-react-native/icons/user';

import { AppText, Column, Touchable } from '../../../components';
import { createStyles, MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';
import { useTargetNavigation } from '../../notifications';

const ICONS_BY_SCREEN = {
  Absence: Plane,
  Calendar: CalendarDays,
  Client: Briefcase,
  Conversation: MessageCircle,
  Meeting: CalendarDays,
  Profile: User,
  Task: SquareKanban,
  WikiPage: BookOpen,
};

export function RecordLink({ link }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { openTarget } = useTargetNavigation();
  const Icon = ICONS_BY_SCREEN[link.screen] ?? FileText;
  return (
    <Touchable role="link" onPress={() => openTarget(link)} style={styles.link}>
      <Icon size={16} color={tones.brand.text} />
      <Column fill>
        <AppText variant="label" numberOfLines={2} style={styles.label}>
          {link.label}
        </AppText>
        {Boolean(link.detail) && (
          <AppText variant="meta" color="body" numberOfLines={2}>
            {link.detail}
          </AppText>
        )}
      </Column>
      <ChevronRight size={16} color={tones.brand.text} />
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.input,
    backgroundColor: tones.brand.fill,
  },
  label: { color: tones.brand.text },
}));
