/** One choice in tabs, a segmented control or a picker. */
export type Option<Value> = { value: Value; label: string; description?: string };

export type ChoiceProps<Value> = {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
};
