import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { spacing } from '../../theme';
import { Column } from '../Layout';
import { ScrollContent } from '../Screen';

type ViewRef = RefObject<ComponentRef<typeof View> | null>;
type FieldState = { isInvalid: boolean; isFocused: boolean };

const FieldStatesContext = createContext(new Map<ViewRef, FieldState>());

/** Returns the ref through which the surrounding FormContent scrolls to a field. */
export function useFieldRef({ isInvalid, isFocused }: FieldState): ViewRef {
  const fieldStates = use(FieldStatesContext);
  const fieldRef: ViewRef = useRef(null);
  useEffect(() => {
    fieldStates.set(fieldRef, { isInvalid, isFocused });
  }, [fieldStates, isInvalid, isFocused]);
  // Deleted only on unmount, so that the map keeps the fields' order.
  useEffect(
    () => () => {
      fieldStates.delete(fieldRef);
    },
    [fieldStates],
  );
  return fieldRef;
}

type FormContentProps = { submitCount: number; children: ReactNode };

/** A form's scrolling body. It keeps the focused field above the keyboard, and shows the first error after a submission. */
export function FormContent({ submitCount, children }: FormContentProps): ReactNode {
  const [fieldStates] = useState(() => new Map<ViewRef, FieldState>());
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef: ViewRef = useRef(null);
  const scrollOffset = useRef(0);

  const measureFirstField = (
    flag: keyof FieldState,
    onMeasure: (top: number, bottom: number) => void,
  ): void => {
    const [fieldRef] = [...fieldStates].find(([, state]) => state[flag]) ?? [];
    if (contentRef.current) {
      fieldRef?.current?.measureLayout(contentRef.current, (_x, y, _width, height) =>
        onMeasure(y, y + height),
      );
    }
  };
  const revealFirstError = useEffectEvent(() =>
    measureFirstField('isInvalid', top => scrollRef.current?.scrollTo({ y: top })),
  );
  // The keyboard shrinks the scroll view, which reports a new layout.
  const revealFocusedField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    measureFirstField('isFocused', (_top, bottom) => {
      const minOffset = bottom + spacing.lg - layout.height;
      if (minOffset > scrollOffset.current) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    });
  useEffect(() => revealFirstError(), [submitCount]);

  return (
    <ScrollContent
      ref={scrollRef}
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
    >
      <Column ref={contentRef} gap="lg">
        <FieldStatesContext value={fieldStates}>{children}</FieldStatesContext>
      </Column>
    </ScrollContent>
  );
}
