import { RaisedButton } from '@/components/Buttons';
import { CatSays } from '@/components/CatSays';
import { Screen } from '@/components/Screen';

const WORDS = {
  'too-new': {
    headline: 'Update the app',
    message: 'Your data was saved by a newer version of Pilfer. It is untouched, and will open after the update.',
  },
  unreadable: {
    headline: 'Your data did not open',
    message:
      'The phone would not let me read it. Nothing has been changed. Free some space or restart the phone, then try again.',
  },
};

export function StorageRefusal({ cause, onRetry }: { cause: keyof typeof WORDS; onRetry: () => void }) {
  return (
    <Screen footer={<RaisedButton label="Try again" onPress={onRetry} />}>
      <CatSays mood="sorry" {...WORDS[cause]} />
    </Screen>
  );
}
