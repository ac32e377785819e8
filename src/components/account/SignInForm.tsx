/** One field and one button at a time. */

import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '../../../domain/api';
import { useSignIn, type SignInStep } from '../../hooks';
import { Button, Column, Field, Row, type FieldProps } from '../ui';

const STEPS: Record<SignInStep, FieldProps & { action: string }> = {
  server: {
    label: 'Server address',
    hint: 'Your promoter has it. It looks like gatehand.example.com.',
    inputMode: 'url',
    autoCapitalize: 'none',
    action: 'Use this server',
  },
  email: {
    label: 'Email address',
    hint: "We'll email you a code. There is no password.",
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    action: 'Sign in with email',
  },
  code: {
    label: `${SIGN_IN_CODE_DIGITS}-digit code`,
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    autoFocus: true,
    code: true,
    action: 'Sign in',
  },
  name: {
    label: 'Your name',
    hint: 'You are new here. The rest of the crew will see this name.',
    autoComplete: 'name',
    autoCapitalize: 'words',
    autoFocus: true,
    action: 'Continue',
  },
};

export function SignInForm() {
  const { step, value, email, server, error, busy, change, submit, resend, goTo } = useSignIn();
  const { action, ...field } = STEPS[step];
  return (
    <Column gap="base">
      <Field
        key={step}
        hint={`Sent to ${email}. It works for ${SIGN_IN_CODE_MINUTES} minutes.`}
        {...field}
        value={value}
        error={error}
        onChangeText={change}
        onSubmitEditing={submit}
        enterKeyHint="go"
      />
      <Button large title={action} busy={busy} onPress={submit} />
      {step === 'code' && (
        <Row wrap>
          <Button grow title="Send a new code" look="plain" onPress={resend} />
          <Button grow title="Change email" look="plain" onPress={() => goTo('email')} />
        </Row>
      )}
      {step === 'email' && server ? (
        <Button
          title={server}
          label={`Change server, now ${server}`}
          icon="server-outline"
          look="plain"
          onPress={() => goTo('server')}
        />
      ) : null}
    </Column>
  );
}
