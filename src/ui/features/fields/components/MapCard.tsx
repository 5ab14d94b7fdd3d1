import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TileMapProps } from '@platform/services/mapView';
import { IconButton, Text } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@ui/shared/theme';
import { fieldsSizes, mapPinShadow } from '@ui/shared/theme/features/fields';

export function MapPin({ label, isSelected }: { label: string; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pin, isSelected && styles.selectedPin]}>
      <Text variant="badge" color={isSelected ? 'onPrimary' : 'text'} isCompact>
        {label}
      </Text>
    </View>
  );
}

export function MapCard(props: Omit<TileMapProps, 'isDark'>): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { TileMap } = usePlatform().mapView;
  const expansion = useDisclosure();
  return (
    <View style={[styles.card, expansion.isOpen && styles.expandedCard]}>
      <TileMap {...props} isDark={isDark} />
      <View style={styles.expandButton}>
        <IconButton
          icon={expansion.isOpen ? 'arrow-collapse' : 'arrow-expand'}
          label={t(expansion.isOpen ? 'fields.map.collapse' : 'fields.map.expand')}
          onPress={expansion.isOpen ? expansion.close : expansion.open}
        />
      </View>
      <View style={styles.credit}>
        <Text variant="small" color="secondaryText" isCompact>
          {t('fields.map.credit')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    height: fieldsSizes.map,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  expandedCard: { height: fieldsSizes.expandedMap },
  // The bottom left corner holds the native map's logo, which must stay visible.
  expandButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderTopLeftRadius: radius.badge,
    backgroundColor: colors.surface,
  },
  pin: {
    // The margin enlarges the touch target, and keeps the shadow inside the marker's bitmap.
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + sizes.border,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.inputOutline,
    backgroundColor: colors.selectedSegment,
    boxShadow: mapPinShadow,
  },
  selectedPin: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
