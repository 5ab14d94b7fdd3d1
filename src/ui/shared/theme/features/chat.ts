export const chatSizes = {
  bubbleRadius: 18,
  /** The corner that points at the sender. */
  bubbleTailRadius: 6,
  bubbleMaxWidth: '82%',
  composerMaxHeight: 124,
  conversationRow: 76,
  statusLine: 28,
  /** How far from the newest message the list still counts as being at its end. */
  endThreshold: 120,
  skeletonBubbles: [
    { width: '64%', height: 72, isOwn: false },
    { width: '48%', height: 52, isOwn: false },
    { width: '58%', height: 36, isOwn: true },
    { width: '70%', height: 52, isOwn: false },
    { width: '40%', height: 36, isOwn: true },
  ],
} as const;

export const floatingButtonShadow = '0 2px 10px rgba(2, 6, 23, 0.35)';
