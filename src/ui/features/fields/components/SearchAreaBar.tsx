import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner, Icon, Pressable, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@ui/shared/theme';
import type { SearchArea } from '../hooks/useSearchArea';

export function SearchAreaBar({ area, onPress }: { area: SearchArea; onPress(): void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      <Row gap="none" align="stretch" style={styles.bar}>
        <Pressable
          role="button"
          label={t('fields.searchArea', { area: area.label })}
          onPress={onPress}
          style={styles.area}
        >
          <Icon name="magnify" color="secondaryText" />
          <Text isCompact>{area.label}</Text>
        </Pressable>
        <Pressable
          role="button"
          label={t('fields.useLocation')}
          aria-busy={area.isLocating}
          onPress={() => area.selectDeviceLocation()}
          style={styles.locationButton}
        >
          {area.isLocating ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="crosshairs-gps" color="accent" />
          )}
        </Pressable>
      </Row>
      {area.locationError ? (
        <Banner icon="map-marker-off-outline" message={area.locationError} />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    minHeight: sizes.control,
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  area: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  locationButton: { width: sizes.control, alignItems: 'center', justifyContent: 'center' },
}));
