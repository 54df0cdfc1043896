import { useCallback } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

export interface FormEditor<Values> {
  /** Keeps its identity while the user types. */
  update: (changes: Partial<Values>) => void;
  getError: (name: keyof Values & string) => string | undefined;
}

/** For forms whose values depend on each other. After a failed Save, each change validates them all. */
export function useFormEditor<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): FormEditor<Values> {
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const update = useCallback(
    (changes: Partial<Values>) => {
      for (const [name, value] of Object.entries(changes)) {
        form.setValue(name as FieldPath<Values>, value as never);
      }
      if (isSubmitted) void form.trigger();
    },
    [form, isSubmitted],
  );
  return { update, getError: (name) => errors[name]?.message as string | undefined };
}
