import type { Session } from '@cahier/core/api/accounts';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { ApiError } from '../../../data/api/api-client';
import { useApi } from '../../../data/api/use-api';
import { useSession } from '../../../data/session/use-session';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { showToast } from '../../../ui/toast';
import { signInStrings } from './strings';
import { type Credentials, type FieldName, type Way, WAYS } from './ways';

interface SignInForm {
  way: Way;
  /** `password` has one step. The other ways ask for a code, then take it. */
  step: 'password' | 'askForCode' | 'enterCode';
  fields: FieldName[];
  control: Control<Credentials>;
  busy: boolean;
  /** Why the last request failed, when no field is at fault. */
  failure: string | undefined;
  /** Starts a way from its first step. The address stays as typed. */
  begin: (way: Way) => void;
  focus: (field: FieldName) => void;
  clearError: (field: FieldName) => void;
  submit: () => void;
  resend: () => void;
}

export function useSignInForm(firstWay: Way, onSession: (session: Session, way: Way) => Promise<void>): SignInForm {
  const t = useStrings(signInStrings);
  const language = useLanguage();
  const api = useApi();
  const { user } = useSession();
  const [{ way, codeSent }, setStage] = useState({ way: firstWay, codeSent: false });
  const form = useForm<Credentials>({
    defaultValues: { email: user?.email ?? '', password: '', newPassword: '', code: '' },
    // A code is not at fault while it is still being typed.
    reValidateMode: 'onSubmit',
  });
  const { isSubmitting, errors } = form.formState;
  const { first, withCode, path, body } = WAYS[way];
  const codeStep = codeSent ? 'enterCode' : 'askForCode';
  const step = withCode ? codeStep : 'password';

  function showFailure(error: unknown): void {
    const code = error instanceof ApiError ? error.code : 'unknown';
    const general: Record<string, string> = { too_many_requests: t.tooManyTries, mail_unavailable: t.noMail };
    if (code === 'wrong_credentials') form.setError('password', { message: t.wrongCredentials }, { shouldFocus: true });
    else if (code === 'wrong_code') form.setError('code', { message: t.wrongCode }, { shouldFocus: true });
    else form.setError('root', { message: general[code] ?? t.unreachable });
  }

  async function sendCode(): Promise<void> {
    await api.request('POST', '/auth/codes', { body: { email: form.getValues('email'), purpose: way, language } });
    goTo({ way, codeSent: true });
  }

  function goTo(stage: { way: Way; codeSent: boolean }): void {
    form.setValue('code', '');
    form.clearErrors();
    setStage(stage);
  }

  async function send(typed: Credentials): Promise<void> {
    if (step === 'askForCode') return sendCode();
    await onSession(await api.request<Session>('POST', path, { body: body(typed) }), way);
  }

  const submit = form.handleSubmit((typed) => send(typed).catch(showFailure));
  return {
    way,
    step,
    fields: (codeSent && withCode) || first,
    control: form.control,
    busy: isSubmitting,
    failure: errors.root?.message,
    begin: (next) => goTo({ way: next, codeSent: false }),
    focus: form.setFocus,
    clearError: form.clearErrors,
    submit() {
      if (!isSubmitting) void submit();
    },
    resend: () => void sendCode().then(() => showToast(t.resent, 'success'), showFailure),
  };
}
