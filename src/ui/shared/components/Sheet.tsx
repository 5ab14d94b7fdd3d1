import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { durationsMs } from '../theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export type SheetStateProps = Pick<SheetPanelProps, 'isOpen' | 'onClose'>;

type SheetProps = SheetPanelProps & {
  /** Runs once the sheet has left the screen. iOS cannot present another modal before then. */
  onHidden?(): void;
};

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
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel {...lastOpenProps} isOpen={isOpen} />
      </GestureHandlerRootView>
    </Modal>
  );
}
