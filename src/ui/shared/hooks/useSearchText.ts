import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

type SearchText = {
  text: string;
  setText: Dispatch<SetStateAction<string>>;
  /** The trimmed text, updated when typing pauses. */
  query: string;
};

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, query };
}
