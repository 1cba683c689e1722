import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useAppForm, type AppForm } from './useAppForm';

/**
 * The form of a thing that others can change too, or that opens on a stored copy. It follows the thing until the user
 * changes something. `save` also gets the thing as it was then, to give to `changesBetween`.
 */
export function useEditForm<Thing, Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  thing: Thing,
  values: DefaultValues<NoInfer<Input>>,
  save: (values: Output, original: Thing) => Promise<unknown>,
): AppForm<Input, Output> {
  const original = useRef(thing);
  const form = useAppForm(schema, values, (entered) => save(entered, original.current));
  const untouched = !form.formState.isDirty && !form.busy;
  useEffect(() => {
    if (!untouched || isEqual(original.current, thing)) return;
    original.current = thing;
    form.reset(values);
  });
  return form;
}
