import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { useGoBack } from '../navigation/useAppNavigation';
import { gutter, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

type HeaderProps = {
  title?: string;
  subtitle?: string;
  /** A crest or an avatar before the title. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  onBack?(): void;
};

export function Header({
  title,
  subtitle,
  leading,
  actions,
  isModal,
  onBack,
}: HeaderProps): ReactNode {
  const goBack = useGoBack();
  return (
    <Row gap="md" style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? goBack}
      />
      <Row flex>
        {leading}
        <Column flex>
          {title ? (
            <Text role="heading" variant="heading" isCompact>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" color="secondaryText" isCompact>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
    </Row>
  );
}

/** The large header of a tab's first screen. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="display" isCompact adjustsFontSizeToFit flex>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.md + spacing.sm,
    paddingHorizontal: gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
