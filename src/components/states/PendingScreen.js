import { Screen } from '../screen/Screen';
import { QueryView } from './QueryView';

/** The loading or error state of a screen, such as an edit form, that cannot render before `query` has data. */
export function PendingScreen({ title, query }) {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
