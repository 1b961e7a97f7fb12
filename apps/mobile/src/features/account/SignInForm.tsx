import { codeSchema, emailSchema } from '@pilfer/shared/schemas';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '@/components/Banner';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { FormInput } from '@/components/FormInput';
import { Column, Line } from '@/components/Layout';
import { messageOf, useTask } from '@/components/useTask';
import { CallFailure } from '@/lib/api/failure';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestCode, verifyCode } from './actions';
import { selectAccount } from './selectors';
import { useAdmit } from './useAdmit';

type Step = 'send' | 'verify';
/** A refusal belongs at the field. Any other failure can be tried again as it is. */
type Trouble = { message: string; retry?: Step };

export function SignInForm({ onDone }: { onDone: () => void }) {
  const dispatch = useAppDispatch();
  const admit = useAdmit();
  const [email, setEmail] = useState(useAppSelector(selectAccount)?.email ?? '');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<{ to: string; again: boolean } | null>(null);
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const [step, setStep] = useState<Step>('send');
  const [run, busy] = useTask();

  async function send() {
    const address = emailSchema.safeParse(email);
    if (!address.success) return setTrouble(address.error.issues[0] ?? null);
    await dispatch(requestCode(address.data));
    setSent({ to: address.data, again: sent !== null });
    setCode('');
  }

  async function verify() {
    const digits = codeSchema.safeParse(code);
    if (!digits.success) return setTrouble(digits.error.issues[0] ?? null);
    const grant = await dispatch(verifyCode(email, digits.data));
    Keyboard.dismiss();
    if (await admit(grant)) onDone();
    else setSent(null);
  }

  const attempt = (next: Step) =>
    void run(async () => {
      setStep(next);
      setTrouble(null);
      await (next === 'send' ? send() : verify()).catch((error) => {
        const refused = error instanceof CallFailure && error.status === 400;
        setTrouble({ message: messageOf(error), retry: refused ? undefined : next });
      });
    });

  function changeAddress() {
    setSent(null);
    setTrouble(null);
  }

  const retry = trouble?.retry;
  const fieldError = retry ? null : trouble?.message;
  const failure = trouble && retry && (
    <Banner tone="bad" message={trouble.message} actions={[{ label: 'Retry', onPress: () => attempt(retry) }]} />
  );

  if (!sent) {
    return (
      <Column key="address" gap="md">
        <FormInput
          label="E-mail address"
          hint="We send you a 6-digit code. There is no password."
          error={fieldError}
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={() => attempt('send')}
          readOnly={busy}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        {failure}
        <RaisedButton label="Send code" busy={busy} onPress={() => attempt('send')} />
      </Column>
    );
  }
  return (
    <Column key="code" gap="md">
      <FormInput
        label="Code"
        hint={`We sent ${sent.again ? 'a new code' : 'a code'} to ${sent.to}. It works for 10 minutes.`}
        error={fieldError}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => attempt('verify')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {failure}
      <RaisedButton label="Sign in" busy={busy && step === 'verify'} onPress={() => attempt('verify')} />
      <Line wrap spread>
        <QuietButton label="Send a new code" busy={busy && step === 'send'} onPress={() => attempt('send')} />
        <QuietButton label="Change address" disabled={busy} onPress={changeAddress} />
      </Line>
    </Column>
  );
}
