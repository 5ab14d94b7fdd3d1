import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { chatSizes } from '@ui/shared/theme/features/chat';

type MessageScroll<Item> = {
  listRef: RefObject<FlashListRef<Item> | null>;
  isAtEnd: boolean;
  /** The newest message at the time that the list was last at its end. */
  seenSequence: number;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToEnd(): void;
};

/** Tracks whether the newest message is on screen, and returns to it when the user sends one. */
export function useMessageScroll<Item>(
  lastSequence: number,
  sendingId: string | undefined,
): MessageScroll<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [sequenceAtScrollBack, setSequenceAtScrollBack] = useState<number | null>(null);
  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd({ animated: false }), []);

  useEffect(() => {
    if (sendingId) {
      scrollToEnd();
    }
  }, [sendingId, scrollToEnd]);

  return {
    listRef,
    isAtEnd: sequenceAtScrollBack === null,
    seenSequence: sequenceAtScrollBack ?? lastSequence,
    handleScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      setSequenceAtScrollBack(
        distanceToEnd > chatSizes.endThreshold ? (sequenceAtScrollBack ?? lastSequence) : null,
      );
    },
    scrollToEnd,
  };
}
