import { Text } from 'react-native';

import { AppText } from '../../../components';
import { createStyles } from '../../../theme';
import { splitByMatches } from '../lib/splitByMatches';

export function HighlightedText({ text, searchText, ...textProps }) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {splitByMatches(text, searchText).map((run, index) => (
        <Text key={index} style={run.isMatch && styles.match}>
          {run.text}
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({ match: { color: colors.brandText, fontWeight: '700' } }));
