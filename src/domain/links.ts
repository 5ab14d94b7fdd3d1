export type TextSegment = { text: string; url?: string };

// A link can hold balanced parentheses, and does not end in punctuation.
const LINK_PATTERN =
  /(\b(?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”\]]|\([^\s<>()]*\)))/i;

/** Splits text into plain segments and web links. */
export function splitLinks(text: string): TextSegment[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) =>
      // split puts the captured links at the odd indexes.
      index % 2 === 0 ? { text: part } : { text: part, url: normalizeUrl(part) },
    )
    .filter(segment => segment.text !== '');
}

// Android matches a scheme case-sensitively, and keyboards capitalise the first word.
function normalizeUrl(link: string): string {
  return /^www\./i.test(link)
    ? `https://${link}`
    : link.replace(/^https?/i, scheme => scheme.toLowerCase());
}
