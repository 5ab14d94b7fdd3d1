import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useOpenLink } from './useOpenLink';

/** Holds a tapped notification's link until the signed-in screens exist, as after a cold start. */
export const useTappedLinkStore = create<{ link: string | null }>(() => ({ link: null }));

/** Opens the link of a tapped system notification. */
export function useTappedNotification(): void {
  const { link } = useTappedLinkStore();
  const openLink = useEffectEvent(useOpenLink());
  useEffect(() => {
    if (link !== null) {
      useTappedLinkStore.setState({ link: null });
      openLink(link);
    }
  }, [link]);
}
