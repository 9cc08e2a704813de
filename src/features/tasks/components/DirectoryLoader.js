import { Screen } from '../../../components';
import { useDirectory } from '../../../sync';
import { FirstLoadState } from '../../offline';

/** Renders `children` once the boards and departments are known, and until then a screen called `title`. */
export function DirectoryLoader({ title, children }) {
  return useDirectory().members.length > 0 ? (
    children
  ) : (
    <Screen title={title}>
      <FirstLoadState fetchName="directory" />
    </Screen>
  );
}
