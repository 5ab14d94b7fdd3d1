import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useRoute } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { hasComposer } from '../navigation/hasComposer';
import { createThemedStyles, gutter, sizes, spacing, type SpacingName } from '../theme';
import { Column } from './Layout';
import { Toast } from './Toast';

type ScreenLayoutProps = {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Keeps a screen clear of the status bar, the home bar and the keyboard. It does not scroll. */
export function Screen({ header, footer, children }: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { params } = useRoute();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined && !hasComposer(params);
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isAboveTabBar || isKeyboardVisible ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <Column flex>
        {children}
        {isFocused && <Toast position={{ bottom: spacing.md }} />}
      </Column>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

type ScrollContentProps = Pick<
  ComponentProps<typeof ScrollView>,
  'ref' | 'onLayout' | 'onScroll'
> & {
  children: ReactNode;
  gap?: SpacingName;
  isRefreshable?: boolean;
};

/** A screen's scrolling body, inside the gutter. */
export function ScrollContent({
  children,
  gap = 'md',
  isRefreshable,
  ...scrollView
}: ScrollContentProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      {...scrollView}
      refreshControl={isRefreshable ? refreshControl : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

/** Controls that stay in place above a list, inside the gutter. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: gutter, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
