import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { failureOf } from '@/store/server/http';

export interface AppForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  submit(): Promise<void>;
  busy: boolean;
  /** Why the last try failed, unless that is shown beside a field. */
  problem: string | undefined;
  /** Whether leaving now would lose typed text. */
  unsaved: boolean;
}

function plainMessage(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'Enter a whole number';
  if (issue.code === 'invalid_type') return issue.expected === 'number' ? 'Enter a number' : 'Fill this in';
  return issue.code === 'invalid_value' ? 'Choose one' : undefined;
}

/** A form checked by the schema that the server uses. What the server refuses is shown beside its field. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  save: (values: Output) => Promise<unknown>,
): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: plainMessage }),
    defaultValues,
  });
  const { isSubmitting, isSubmitSuccessful, isDirty, errors } = form.formState;
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const { message, details } = failureOf(error);
      const ownFields = details.filter(({ field }) => get(form.getValues(), field) !== undefined);
      for (const detail of ownFields) form.setError(detail.field as Path<Input>, { message: detail.message });
      if (ownFields.length === 0) form.setError('root', { message });
    }
  });
  const problem =
    errors.root?.message ?? (Object.keys(errors).length > 0 ? 'Check the fields marked in red.' : undefined);
  return {
    ...form,
    submit: async () => (isSubmitting ? undefined : submit()),
    busy: isSubmitting,
    problem,
    unsaved: isDirty && !isSubmitting && !isSubmitSuccessful,
  };
}
