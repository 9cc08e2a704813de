import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';

import { FIRST_COLUMN_KEY, LAST_COLUMN_KEY } from '../../../domain/columns';

export function getColumnAppearance(columnKey) {
  if (columnKey === FIRST_COLUMN_KEY) {
    return { icon: Circle, tone: 'violet' };
  }
  return columnKey === LAST_COLUMN_KEY
    ? { icon: CircleCheck, tone: 'green' }
    : { icon: CircleDot, tone: 'blue' };
}
