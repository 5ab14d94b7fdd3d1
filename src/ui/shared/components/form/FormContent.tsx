import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type RefCallback,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { ScrollView, View } from 'react-native';
import { Column } from '../Layout';
import { ScrollContent } from '../Screen';

type ViewInstance = ComponentRef<typeof View>;

const InvalidFieldsContext = createContext(new Set<ViewInstance>());

/** Returns the ref that a field attaches while it shows an error. */
export function useInvalidFieldRef(): RefCallback<ViewInstance> {
  const invalidFields = use(InvalidFieldsContext);
  return useCallback(
    (field: ViewInstance) => {
      invalidFields.add(field);
      return () => {
        invalidFields.delete(field);
      };
    },
    [invalidFields],
  );
}

type FormContentProps = { submitCount: number; children: ReactNode };

/** A form's scrolling body. After each submission, it scrolls to the first field with an error. */
export function FormContent({ submitCount, children }: FormContentProps): ReactNode {
  const [invalidFields] = useState(() => new Set<ViewInstance>());
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  useEffect(() => {
    const [firstField] = invalidFields;
    if (firstField && contentRef.current) {
      firstField.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    }
  }, [invalidFields, submitCount]);

  return (
    <ScrollContent ref={scrollRef}>
      <Column ref={contentRef} gap="lg">
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </Column>
    </ScrollContent>
  );
}
