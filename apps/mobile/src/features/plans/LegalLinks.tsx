import { Linking } from 'react-native';
import { QuietButton } from '@/components/Buttons';
import { useTask } from '@/components/useTask';

const LINKS = [
  { label: 'Terms of use', url: process.env.EXPO_PUBLIC_TERMS_URL },
  { label: 'Privacy policy', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
];

/** The links that the build names. */
export function LegalLinks() {
  const [run] = useTask();
  return LINKS.map(({ label, url }) =>
    url ? <QuietButton key={label} tone="plain" label={label} onPress={() => run(() => Linking.openURL(url))} /> : null,
  );
}
