import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Pressable, Text } from '@ui/shared/components';
import { useIsKeyboardVisible } from '@ui/shared/hooks/useIsKeyboardVisible';
import { t } from '@ui/shared/i18n';
import { hasComposer } from '@ui/shared/navigation/hasComposer';
import type { TabParams } from '@ui/shared/navigation/types';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';

const TABS: { name: keyof TabParams; icon: IconName; label: string }[] = [
  { name: 'HomeTab', icon: 'home-variant', label: t('common.tabs.home') },
  { name: 'TeamsTab', icon: 'shield-account', label: t('common.tabs.teams') },
  { name: 'LeaguesTab', icon: 'trophy', label: t('common.tabs.leagues') },
  { name: 'FieldsTab', icon: 'soccer-field', label: t('common.tabs.fields') },
  { name: 'MeTab', icon: 'account-circle', label: t('common.tabs.me') },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const selectedRoute = state.routes[state.index];

  const selectTab = (name: string): void => {
    if (name === selectedRoute?.name) {
      // The tab's stack responds by returning to its first screen.
      navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(name);
    }
  };

  if (isKeyboardVisible || hasComposer(selectedRoute?.state?.routes.at(-1)?.params)) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, label }) => {
        const isSelected = name === selectedRoute?.name;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Pressable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon name={icon} size="lg" color={color} />
            <Text variant="small" color={color} isCompact>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
