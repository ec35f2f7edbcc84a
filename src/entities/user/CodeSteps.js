import { CODE_LENGTH, codeCheckSchema, codeRequestSchema, compactDigits } from '@sullam/ledger';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { send } from '../../shared/api/client';
import { paths } from '../../shared/api/paths';
import { useFormat } from '../../shared/i18n';
import { deviceCountry } from '../../shared/i18n/device';
import { Bound, Button, Notice, Row, Text, TextField, toast, useLedgerForm } from '../../shared/ui';
import { CountryField } from '../country/CountryField';
import { useTakesPhone } from './hooks';

const RESEND_SECONDS = 30;

export const requestCode = (contact) => send('post', paths.requestCode, contact);

/** Keeps a failure that belongs to no field on screen, where a toast would slip away. */
function useAttempt(form, work) {
  const f = useFormat();
  const [failure, setFailure] = useState(null);
  const attempt = form.submit(async (values) => {
    setFailure(null);
    await work(values).catch((error) => (error.fields ? Promise.reject(error) : setFailure(error)));
  });
  return [attempt, failure && <Notice tone="red">{f.error(failure)}</Notice>];
}

function AskStep({ start, onSent }) {
  const { t, language } = useFormat();
  const takesPhone = useTakesPhone();
  const form = useLedgerForm(codeRequestSchema, start);
  const typed = useWatch({ control: form.control, name: 'identifier' });
  const [ask, notice] = useAttempt(form, async (values) => {
    const contact = { ...values, locale: language };
    onSent({ contact, ...(await requestCode(contact)) });
  });
  return (
    <>
      <Bound
        form={form}
        name="identifier"
        as={TextField}
        label={t(takesPhone ? 'signIn.emailOrPhone' : 'signIn.email')}
        latin
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        onSubmitEditing={ask}
      />
      {takesPhone && /^\d+$/.test(compactDigits(typed)) && (
        <Bound form={form} name="country" as={CountryField} />
      )}
      {notice}
      <Button title={t(notice ? 'common.retry' : 'signIn.sendCode')} onPress={ask} />
    </>
  );
}

function Resend({ contact }) {
  const { t } = useFormat();
  const [seconds, setSeconds] = useState(RESEND_SECONDS);
  useEffect(() => {
    const timer = seconds > 0 && setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);
  async function resend() {
    await requestCode(contact);
    setSeconds(RESEND_SECONDS);
    toast(t('signIn.resent'));
  }
  return (
    <Button
      look="plain"
      disabled={seconds > 0}
      title={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      onPress={resend}
    />
  );
}

/** Takes the code that has been sent to `contact`. */
export function CheckStep({ contact, sentTo, onProve, onBack }) {
  const { t, code } = useFormat();
  const form = useLedgerForm(codeCheckSchema, { ...contact, code: '' });
  const [check, notice] = useAttempt(form, onProve);
  const checkWhenWhole = (typed) => compactDigits(typed).length === CODE_LENGTH && check();
  return (
    <>
      <Text tone="muted">{t('signIn.sentTo', { to: code(sentTo) })}</Text>
      <Bound
        form={form}
        name="code"
        as={TextField}
        label={t('signIn.code')}
        size="code"
        latin
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChange={checkWhenWhole}
      />
      {notice}
      <Button title={t('common.continue')} disabled={form.formState.isSubmitting} onPress={check} />
      <Row spread wrap>
        <Resend contact={contact} />
        <Button look="plain" title={t('signIn.change')} onPress={onBack} />
      </Row>
    </>
  );
}

/** Asks for an email or phone, sends a code to it, and hands both to `onProve`. */
export function CodeSteps({ onProve }) {
  const [state, setState] = useState(() => ({
    contact: { identifier: '', country: deviceCountry() },
  }));
  if (!state.sentTo) return <AskStep start={state.contact} onSent={setState} />;
  return (
    <CheckStep {...state} onProve={onProve} onBack={() => setState({ contact: state.contact })} />
  );
}
