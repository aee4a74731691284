export type SelectOption<Value> = { value: Value; label: string };

/** The props shared by the controls that select one of several options. */
export type SelectProps<Value> = {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
