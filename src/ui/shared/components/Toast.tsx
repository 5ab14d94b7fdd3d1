import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '../i18n/formatters';
import { createThemedStyles, durationsMs, gutter, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type ToastMessage = { text: string; kind: 'success' | 'error' };

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export function showToast(text: string, kind: ToastMessage['kind'] = 'success'): void {
  useToastStore.setState({ toast: { text, kind } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

/** Rendered by the focused Screen, because a native modal would cover a toast at the app's root. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { toast } = useToastStore();
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => useToastStore.setState({ toast: null }), durationsMs.toast);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <Row role="status" gap="md" style={styles.toast}>
      <Icon name={toast.kind === 'success' ? 'check-circle' : 'alert-circle'} color="background" />
      <Text variant="bodyStrong" color="background" flex>
        {toast.text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    bottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
