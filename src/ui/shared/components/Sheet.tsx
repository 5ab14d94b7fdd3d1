import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import {
  createThemedStyles,
  durationsMs,
  gutter,
  maxFontScales,
  radius,
  spacing,
  type Tone,
} from '../theme';
import { type IconName, IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export type SheetStateProps = { isOpen: boolean; onClose(): void };

type SheetProps = SheetStateProps & {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Fills the screen's height and does not scroll or pad, for content that has its own list. */
  isFullHeight?: boolean;
  /** Runs once the sheet has left the screen. iOS cannot present another modal before then. */
  onHidden?(): void;
  /** The main action, which stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

function SheetPanel({
  isOpen,
  onClose,
  title,
  message,
  icon,
  tone,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(isOpen ? 1 : 0, { duration: durationsMs.transition })),
    [isOpen, progress],
  );
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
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
          { paddingBottom: insets.bottom },
          panelStyle,
        ]}
      >
        <Row gap="md" style={styles.header}>
          {icon && <IconTile name={icon} tone={tone} />}
          <Text role="heading" variant="title" maxFontSizeMultiplier={maxFontScales.compact} flex>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} isPlain />
        </Row>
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
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Its children are mounted only while it is visible, so their state starts fresh. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose, onHidden } = props;
  // The last open props stay on screen during the exit animation, even if their data is already gone.
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  if (isOpen && lastOpenProps !== props) {
    setLastOpenProps(props);
  }
  const isClosing = !isOpen && lastOpenProps !== null;
  const finishClosing = useEffectEvent(() => {
    setLastOpenProps(null);
    if (onHidden) {
      requestAnimationFrame(onHidden);
    }
  });
  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(() => finishClosing(), durationsMs.transition);
      return () => clearTimeout(timer);
    }
  }, [isClosing]);

  if (!lastOpenProps) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={lastOpenProps.title}
      onRequestClose={onClose}
    >
      <SheetPanel {...lastOpenProps} isOpen={isOpen} />
    </Modal>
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
  header: {
    paddingLeft: gutter,
    paddingRight: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}));
