import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ApiForm } from '@/hooks/useApiForm';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  children: ReactNode;
  form: ApiForm<Values>;
  submitLabel?: string;
  busyLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(values: NoInfer<Values>): Promise<unknown>;
  onClose(): void;
}

export function FormSheet<Values extends FieldValues>({
  title,
  children,
  form,
  submitLabel = 'Save',
  busyLabel = 'Saving…',
  isDestructive = false,
  onSubmit,
  onClose,
}: FormSheetProps<Values>): ReactNode {
  const { isDirty, isSubmitting, errors } = form.formState;
  const submitForm = form.buildSubmitHandler(async (values) => {
    await onSubmit(values);
    onClose();
  });
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDirty && !isDestructive}
      onClose={onClose}
      footer={
        <>
          <FieldError message={errors.root?.message} />
          <Button
            variant={isDestructive ? 'danger' : 'filled'}
            label={submitLabel}
            busyLabel={isSubmitting && busyLabel}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
