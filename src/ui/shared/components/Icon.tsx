import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColorName,
  type IconSize,
  iconSizes,
  radius,
  sizes,
  type Tone,
  toneColors,
  useTheme,
} from '../theme';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: IconSize; color?: ColorName };

export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />
  );
}

/** An icon on a tinted square, at the start of a row. */
export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={name} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
