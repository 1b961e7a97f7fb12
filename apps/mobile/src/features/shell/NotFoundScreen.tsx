import { router } from 'expo-router';
import { RaisedButton } from '@/components/Buttons';
import { CatSays } from '@/components/CatSays';
import { Screen } from '@/components/Screen';

export function NotFoundScreen() {
  return (
    <Screen footer={<RaisedButton label="Go to Today" onPress={() => router.replace('/')} />}>
      <CatSays mood="curious" headline="Nothing here" message="That link leads nowhere. For once, I did not take it." />
    </Screen>
  );
}
