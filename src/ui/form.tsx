import type { ReactElement, ReactNode } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm as useHookForm,
  useWatch,
} from 'react-hook-form';

import type { Errors } from '@/domain/parse';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './sheet/Sheet';
import { type Action, useAction } from './use-action';

interface Saving {
  isDirty: boolean;
  isValid: boolean;
  save: Action<[]>;
}

export interface Form<Values, Draft> extends Saving {
  values: Values;
  /** What the values mean, worked out again on every keystroke. */
  draft: Draft;
  set<Key extends keyof Values>(key: Key, value: Values[Key]): void;
  /** Props for a field. A required one that is still blank gets a hint, not an error. */
  field<Key extends keyof Values>(
    key: Key,
    hint?: string | null,
  ): {
    value: Values[Key];
    onChange(value: Values[Key]): void;
    error?: string;
    hint?: string | null;
  };
}

/** A form whose rules are one pure function. A failed save keeps the input. */
export function useForm<Values extends FieldValues, Draft extends { errors: Errors<Values> }>(
  initial: Values,
  read: (values: Values) => Draft,
  commit: (draft: Draft) => Promise<unknown>,
): Form<Values, Draft> {
  const { control, setValue, formState } = useHookForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    // A field that was left alone follows its first value, such as today's date.
    values: initial,
    resetOptions: { keepDirtyValues: true, keepTouched: true },
  });
  const { isDirty, touchedFields } = formState;
  const values = useWatch({ control }) as Values;
  const draft = read(values);
  const isValid = Object.keys(draft.errors).length === 0;
  const action = useAction(() => commit(draft));

  const set: Form<Values, Draft>['set'] = (key, value) =>
    setValue(String(key) as Path<Values>, value as PathValue<Values, Path<Values>>, {
      shouldDirty: true,
      shouldTouch: true,
    });

  return {
    values,
    draft,
    set,
    isValid,
    isDirty,
    save: { ...action, run: () => isValid && action.run() },
    field(key, hint) {
      const error = draft.errors[key];
      const isUnstarted = values[key] === '' && !(key in touchedFields);
      const message = isUnstarted ? { hint: hint ?? error } : { hint, error };
      return { value: values[key], onChange: (value) => set(key, value), ...message };
    },
  };
}

export function SaveButton({
  form,
  label = 'Save',
}: {
  form: Saving;
  label?: string;
}): ReactElement {
  const { run, isBusy, failure } = form.save;
  return (
    <>
      {failure && <Notice tone="error" text={`Not saved. ${failure}`} />}
      <Button label={label} disabled={!form.isValid} busy={isBusy} onPress={run} />
    </>
  );
}

export function FormSheet({
  title,
  form,
  saveLabel,
  children,
}: {
  title: string;
  form: Saving;
  saveLabel?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Sheet
      title={title}
      hasUnsavedInput={form.isDirty}
      footer={<SaveButton form={form} label={saveLabel} />}
    >
      {children}
    </Sheet>
  );
}
