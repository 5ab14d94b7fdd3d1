import { type ReactNode, useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '../i18n/formatters';
import { createThemedStyles, durationsMs, gutter, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type ToastMessage = { text: string; kind: 'success' | 'error'; expiresAtMs: number };

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));
const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

export function showToast(text: string, kind: ToastMessage['kind'] = 'success'): void {
  useToastStore.setState({ toast: { text, kind, expiresAtMs: Date.now() + durationsMs.toast } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

/** True for the Toast that mounted last, which is the one in front. */
function useIsFrontmostHost(): boolean {
  const hostId = useId();
  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter(id => id !== hostId) }));
  }, [hostId]);
  return useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
}

/** Rendered by the focused Screen and by an open Sheet, because a native modal covers the app's root. */
export function Toast({ position }: { position: { top: number } | { bottom: number } }): ReactNode {
  const styles = useStyles();
  const isFrontmostHost = useIsFrontmostHost();
  const { toast } = useToastStore();
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => useToastStore.setState({ toast: null }),
        toast.expiresAtMs - Date.now(),
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast || !isFrontmostHost) {
    return null;
  }
  return (
    <Row role="status" gap="md" style={[styles.toast, position]}>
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
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
