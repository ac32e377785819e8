/** The steps of signing in: an email address, the emailed code and, for a new user, a name. */

import { useContext, useState } from 'react';
import { sessionRequest, SIGN_IN_CODE_MINUTES } from '../../domain/api';
import { checked } from '../../domain/checked';
import { emailAddress, serverAddress } from '../../domain/fields';
import { MINUTE } from '../../domain/limits';
import { isRefusal } from '../../domain/refusal';
import { ClientContext } from '../contexts/ClientContext';
import { CAN_CHANGE_SERVER, HOME_SERVER } from '../services/homeServer';
import type { DeviceSettings } from '../stores/deviceSettings';
import { useSession } from './useSession';
import { useSettings } from './useSettings';
import { useToasts } from './useToasts';

export type SignInStep = 'server' | 'email' | 'code' | 'name';

function getPendingEmail({ pendingSignIn }: DeviceSettings): string {
  return pendingSignIn && pendingSignIn.expiresAt > Date.now() ? pendingSignIn.email : '';
}

export function useSignIn() {
  const connect = useContext(ClientContext);
  const { signIn } = useSession();
  const toasts = useToasts();
  const settings = useSettings();
  const server = settings.server || HOME_SERVER;
  const [typed, setTyped] = useState(() => ({
    server,
    email: getPendingEmail(settings),
    code: '',
    name: '',
  }));
  const initialStep = typed.email ? 'code' : 'email';
  const [step, setStep] = useState<SignInStep>(server ? initialStep : 'server');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function chooseServer() {
    settings.changeSettings({ server: checked(serverAddress, typed.server) });
    setStep('email');
  }

  async function sendCode() {
    await connect({ server }).requestCode(checked(emailAddress, typed.email));
    const expiresAt = Date.now() + SIGN_IN_CODE_MINUTES * MINUTE;
    settings.changeSettings({ pendingSignIn: { email: typed.email, expiresAt } });
    if (step === 'code') toasts.confirm('A new code is on its way.');
    setTyped({ ...typed, code: '' });
    setStep('code');
  }

  async function openSession() {
    const displayName = step === 'name' || typed.name ? typed.name : undefined;
    const request = checked(sessionRequest, { email: typed.email, code: typed.code, displayName });
    await signIn({ ...(await connect({ server }).openSession(request)), server });
    settings.changeSettings({ pendingSignIn: null });
  }

  async function attempt(action: () => Promise<void>) {
    if (busy) return;
    setBusy(true);
    setError(undefined);
    await action().catch((failure: Error) => {
      if (isRefusal(failure, 'name_required')) return setStep('name');
      if (isRefusal(failure, 'wrong_code')) setStep('code');
      setError(failure.message);
    });
    setBusy(false);
  }

  const actions = { server: chooseServer, email: sendCode, code: openSession, name: openSession };

  return {
    step,
    value: typed[step],
    email: typed.email.trim(),
    /** Absent where the server can't be changed. */
    server: CAN_CHANGE_SERVER ? server : undefined,
    error,
    busy,
    change(value: string) {
      setTyped({ ...typed, [step]: value });
      setError(undefined);
    },
    submit: () => void attempt(actions[step]),
    resend: () => void attempt(sendCode),
    goTo(next: SignInStep) {
      setError(undefined);
      setStep(next);
    },
  };
}
