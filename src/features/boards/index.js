import SquareKanban from 'lucide-react-native/icons/square-kanban';

import { restrictToManagers } from '../../components';
import { BoardFormScreen } from './screens/BoardFormScreen';
import { BoardScreen } from './screens/BoardScreen';
import { BoardsScreen } from './screens/BoardsScreen';

export const boardsFeature = {
  order: 20,
  tab: { name: 'Boards', screen: BoardsScreen, labelKey: 'boards:title', icon: SquareKanban },
  screens: { Board: BoardScreen },
  fullScreens: { BoardForm: restrictToManagers(BoardFormScreen) },
};
