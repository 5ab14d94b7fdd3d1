import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, sizes, spacing, type SpacingName } from '../theme';

type CardProps = {
  children: ReactNode;
  padding?: SpacingName;
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, padding = 'lg', gap = 'md', style }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, { padding: spacing[padding], gap: spacing[gap] }, style]}>
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with a line between each. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padding="none" gap="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

type ListGroupCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a ListGroup, for a virtualised list. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: sizes.border, backgroundColor: colors.border },
}));
