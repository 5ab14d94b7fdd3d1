import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { chatSizes } from '@ui/shared/theme/features/chat';
import type { ListedMessage } from '../components/MessageRow';

type MessageScroll = {
  listRef: RefObject<FlashListRef<ListedMessage> | null>;
  isAtEnd: boolean;
  /** The newest message at the time that the list was last at its end. */
  seenSequence: number;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToEnd(): void;
};

/** Follows new messages unless the user has scrolled back, and always follows the user's own. */
export function useMessageScroll(
  lastSequence: number,
  lastMessage: ListedMessage | undefined,
): MessageScroll {
  const listRef = useRef<FlashListRef<ListedMessage>>(null);
  const lastOffset = useRef(0);
  const [sequenceAtScrollBack, setSequenceAtScrollBack] = useState<number | null>(null);
  const isAtEnd = sequenceAtScrollBack === null;
  const scrollToEnd = (): void => listRef.current?.scrollToEnd({ animated: false });

  // FlashList's own autoscroll stops once a long message or a burst exceeds its threshold.
  const followLastMessage = useEffectEvent(() => {
    if (isAtEnd || (lastMessage && 'failure' in lastMessage)) {
      scrollToEnd();
    }
  });
  useEffect(() => followLastMessage(), [lastMessage?.id]);

  return {
    listRef,
    isAtEnd,
    seenSequence: sequenceAtScrollBack ?? lastSequence,
    handleScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (distanceToEnd <= chatSizes.endThreshold) {
        setSequenceAtScrollBack(null);
      } else if (isAtEnd && contentOffset.y < lastOffset.current) {
        setSequenceAtScrollBack(lastSequence);
      }
      lastOffset.current = contentOffset.y;
    },
    scrollToEnd,
  };
}
