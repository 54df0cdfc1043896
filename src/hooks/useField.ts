import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Returns the props that connect a field component to one value of a form. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  form: { control: Control<Values, unknown, Output> },
  name: Name,
): BoundField<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control: form.control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
