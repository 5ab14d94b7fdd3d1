import { type ReactNode, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { createThemedStyles, durationsMs, gutter, radius, spacing } from '../theme';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { Text } from './Text';
import { Toast } from './Toast';

const TRANSITION = { duration: durationsMs.transition };
const DRAG_THRESHOLD_POINTS = 8;
const DISMISS_DISTANCE_POINTS = 96;
const DISMISS_POINTS_PER_SECOND = 800;

export type SheetPanelProps = SheetHeaderProps & {
  isOpen: boolean;
  message?: string;
  /** Fills the screen's height and does not scroll or pad, for content that has its own list. */
  isFullHeight?: boolean;
  /** The main action, which stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A Sheet's backdrop and panel. A drag down on its header closes it. */
export function SheetPanel({
  isOpen,
  message,
  isFullHeight,
  footer,
  children,
  ...header
}: SheetPanelProps): ReactNode {
  const { onClose } = header;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  useEffect(() => progress.set(withTiming(isOpen ? 1 : 0, TRANSITION)), [isOpen, progress]);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragOffset.get() }],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_THRESHOLD_POINTS,
    onUpdate({ translationY }) {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate({ translationY, velocityY }) {
      'worklet';
      dragOffset.set(withTiming(0, TRANSITION));
      if (translationY > DISMISS_DISTANCE_POINTS || velocityY > DISMISS_POINTS_PER_SECOND) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[
        styles.container,
        { paddingTop: insets.top + spacing.xxl },
        !isOpen && styles.closing,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          { paddingBottom: bottomInset },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader {...header} />
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.content}
          >
            {message ? <Text color="secondaryText">{message}</Text> : null}
            {children}
          </ScrollView>
        )}
        {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
      </Animated.View>
      {isOpen && <Toast position={{ top: insets.top + spacing.md }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { paddingTop: spacing.md },
}));
