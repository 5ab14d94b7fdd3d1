import { screen } from '@testing-library/react-native';

/**
 * Returns a function that lists the texts matching `pattern` that have rendered since this call.
 * React hands a host element a new props object whenever its component renders.
 */
export function trackRenderedTexts(pattern: RegExp): () => string[] {
  const previousProps = new Set(screen.getAllByText(pattern).map(element => element.props));
  return () =>
    screen
      .getAllByText(pattern)
      .filter(element => !previousProps.has(element.props))
      .map(element => element.children.join(''));
}
