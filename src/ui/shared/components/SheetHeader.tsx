import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { createThemedStyles, gutter, radius, sizes, spacing, type Tone } from '../theme';
import { type IconName, IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type SheetHeaderProps = { title: string; icon?: IconName; tone?: Tone; onClose(): void };

export function SheetHeader({ title, icon, tone, onClose }: SheetHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      {icon && <IconTile name={icon} tone={tone} />}
      <Text role="heading" variant="title" style={!icon && styles.besideCloseButton}>
        {title}
      </Text>
      <View style={styles.closeButton}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} isPlain />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.sheetHandle,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  besideCloseButton: { marginRight: sizes.touchTarget, marginBottom: spacing.xs },
  closeButton: { position: 'absolute', top: spacing.lg, right: spacing.sm },
}));
