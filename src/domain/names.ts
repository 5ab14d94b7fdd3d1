function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

export function getLastName(name: string): string {
  return splitWords(name).at(-1) ?? name;
}

/** Returns the first letters of the first and last words, or the first two letters of a single word. */
export function getInitials(name: string): string {
  // Array.from splits by code point, which keeps a surrogate pair whole.
  const words = splitWords(name).map(word => Array.from(word));
  const letters = words.length > 1 ? [words[0]?.[0], words.at(-1)?.[0]] : words.flat().slice(0, 2);
  return letters.join('').toUpperCase();
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
