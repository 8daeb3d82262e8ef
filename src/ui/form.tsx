import { type ReactElement, type ReactNode, useState } from 'react';

import type { Errors } from '@/domain/parse';
import { isSame } from '@/domain/records/same';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './sheet/Sheet';
import { type Action, useAction } from './use-action';

const QUIET_SAVE_MS = 250;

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
export function useForm<Values extends object, Draft extends { errors: Errors<Values> }>(
  initial: Values,
  read: (values: Values) => Draft,
  commit: (draft: Draft) => Promise<unknown>,
): Form<Values, Draft> {
  // A field that was left alone follows its first value, such as today's date.
  const [entered, setEntered] = useState<Partial<Values>>({});
  const values = { ...initial, ...entered };
  const isDirty = !isSame(values, initial);
  const draft = read(values);
  const isValid = Object.keys(draft.errors).length === 0;
  const action = useAction(() => commit(draft), QUIET_SAVE_MS);

  const set: Form<Values, Draft>['set'] = (key, value) =>
    setEntered((old) => ({ ...old, [key]: value }));

  return {
    values,
    draft,
    set,
    isValid,
    isDirty,
    save: { ...action, run: () => isValid && action.run() },
    field(key, hint) {
      const error = draft.errors[key];
      const isUnstarted = values[key] === '' && !(key in entered);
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
