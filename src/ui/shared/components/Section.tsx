import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

type SectionProps = {
  title: string;
  /** Uses small capitals instead of a heading. */
  isMinor?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
};

export function Section({ title, isMinor, trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap={isMinor ? 'sm' : 'md'} style={styles.section}>
      <Row justify="space-between" wrap>
        <Text
          role="heading"
          variant={isMinor ? 'overline' : 'heading'}
          color={isMinor ? 'secondaryText' : 'text'}
        >
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
});
