import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../theme';

export type PressableProps = Omit<NativePressableProps, 'role' | 'style'> & {
  role: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

export function Pressable({ label, style, ...props }: PressableProps): ReactNode {
  return (
    <NativePressable
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
