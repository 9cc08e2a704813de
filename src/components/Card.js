import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return <Container onPress={onPress} style={[styles.card, style]} {...viewProps} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows, such as `ListRow`s, with a line between them. */
export function RowGroup({ children, style }) {
  const styles = useStyles();
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: 8,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  group: { gap: 0, paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.border },
}));
