import { zodResolver } from '@hookform/resolvers/zod';
import { omit } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useFormat } from '../i18n';
import { keepAs, restoredValue } from '../session/kept-state';
import { toastFailure } from './toast';

const SHORT_FORM = 4;
const unfinished = new Set();

/** A field's value is still being made. A save waits for it, and fails if it does. */
export function aheadOfSaving(work) {
  unfinished.add(work);
  return work.finally(() => unfinished.delete(work));
}

/**
 * A form checked by the schema that the server uses. `start` gives its first values once, so an id
 * made there stays the same for as long as the form is open.
 */
export function useLedgerForm(schema, start) {
  const f = useFormat();
  const [defaultValues] = useState(start);
  const keptAs = `form of ${Object.keys(defaultValues)}`;
  const [restored] = useState(() => restoredValue(keptAs));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: restored ?? defaultValues });
  useEffect(() => keepAs(keptAs, form.getValues), [keptAs, form.getValues]);

  function showRefusal(failure) {
    const own = Object.entries(failure.fields ?? {}).filter(([name]) => name in defaultValues);
    if (own.length === 0) toastFailure(failure);
    for (const [name, code] of own) {
      form.setError(name, { type: 'server', message: f.error({ code, details: failure.details }) });
    }
  }

  // In a long form, the field at fault may be scrolled out of sight.
  const onInvalid = () =>
    Object.keys(defaultValues).length > SHORT_FORM && toastFailure({ code: 'invalid_input' });

  const submit = (save) => async () => {
    await Promise.all(unfinished);
    await form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (failure) {
        showRefusal(failure);
      }
    }, onInvalid)();
  };

  return { ...form, submit, dirty: form.formState.isDirty || Boolean(restored) };
}

/** Draws the field `as`, tied to one value of the form and showing that value's error. */
export function Bound(given) {
  const f = useFormat();
  const { field, fieldState } = useController({ control: given.form.control, name: given.name });
  const { value, onChange: keep } = field;
  const { type, message } = fieldState.error ?? {};
  const error = message && (type === 'server' ? message : f.error({ code: message }));
  // The form tells every field of each step of a save, which changes nothing that they show.
  return useMemo(() => {
    const { as: Field, onChange, ...props } = omit(given, ['form', 'name']);
    const change = (next) => {
      keep(next);
      onChange?.(next);
    };
    return <Field value={value} onChange={change} error={error} {...props} />;
  }, [given, value, keep, error]);
}
