import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { type ColorName, sizes, spacing } from '../theme';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

export type ListRowProps = {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  /** Shown in an IconTile. Use `leading` for anything else. */
  icon?: IconName;
  leading?: ReactNode;
  /** Content that is pressed with the row. Defaults to a chevron when there is `onPress` and no `controls`. */
  trailing?: ReactNode;
  /** Buttons or a switch. They stay outside the row's pressable area, so a screen reader reaches them. */
  controls?: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  trailing,
  controls,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, hasLargeText && styles.wideContent];
  const chevron = onPress && !controls && <Icon name="chevron-right" color="secondaryText" />;
  const content = (
    <>
      {icon ? (
        <IconTile name={icon} tone={titleColor === 'danger' ? 'danger' : 'accent'} />
      ) : (
        leading
      )}
      <Column flex>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? chevron}
    </>
  );
  const label = accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title);
  return (
    <Row
      gap="xs"
      justify="flex-end"
      wrap={hasLargeText}
      style={[styles.row, hasLargeText && styles.wrappingRow]}
    >
      {onPress ? (
        <Pressable role="button" label={label} onPress={() => onPress()} style={contentStyle}>
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {controls}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  wrappingRow: { paddingVertical: spacing.sm },
  // Controls that are wider than a switch move below the text.
  wideContent: { minWidth: '70%' },
});
