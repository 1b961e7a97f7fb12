import { Card } from '@/components/Card';
import { Body } from '@/components/Type';
import { goBack, Screen } from '@/components/Screen';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  return (
    <Screen title="Sign in" back="Back">
      <Body soft>An account lets Pilfer read your scans and PDFs, and keeps your courses safe on every phone.</Body>
      <Card>
        <SignInForm onDone={goBack} />
      </Card>
    </Screen>
  );
}
