import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { describeError, getErrorBody } from '@/utils/apiError';

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /**
   * Returns a press handler that validates and calls `submitValues`. A 422's field errors appear
   * under their fields. Any other error goes to `onError`, or else to the form's root error.
   */
  buildSubmitHandler(
    submitValues: (values: Values) => Promise<void>,
    onError?: (error: unknown) => void,
  ): () => Promise<void>;
}

export function useApiForm<Values extends FieldValues>(
  schema: ZodType<Values, Values>,
  defaultValues: NoInfer<Values>,
): ApiForm<Values> {
  const form = useForm<Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onTouched',
  });
  const showRootError = (error: unknown): void =>
    form.setError('root', { message: describeError(error) });

  return {
    ...form,
    buildSubmitHandler:
      (submitValues, onError = showRootError) =>
      () =>
        form.handleSubmit(async (values) => {
          try {
            await submitValues(values);
          } catch (error) {
            if (!showFieldErrors(form, getErrorBody(error)?.fields)) onError(error);
          }
        })(),
  };
}

/** Returns whether any of `fields` belongs to the form. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fields: Record<string, string> = {},
): boolean {
  const names = Object.keys(fields).filter((name) => name in form.getValues());
  for (const name of names) form.setError(name as Path<Values>, { message: fields[name] });
  return names.length > 0;
}
