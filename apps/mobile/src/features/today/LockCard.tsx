import { TRIP_MINUTES, type LockState } from '@pilfer/shared/lock';
import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Timer from 'lucide-react-native/icons/timer';
import { Card } from '@/components/Card';
import { Cat, type Mood } from '@/components/cat/Cat';
import { Column } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Headline, Small } from '@/components/Type';
import { selectLockConfig, selectLockState, selectShieldStatus } from '@/features/lock/selectors';
import { clockTime, describeSelection } from '@/features/lock/words';
import { useAppSelector } from '@/store/hooks';
import type { ToneName } from '@/theme';

type Look = { mood: Mood; label: string; tone: ToneName; icon: LucideIcon; headline: string; line: string };

function lookOf(state: LockState, loot: string): Look {
  switch (state.kind) {
    case 'locked':
      return {
        mood: 'smug',
        label: 'Locked',
        tone: 'bad',
        icon: Lock,
        headline: `I have your ${loot}.`,
        line: 'Eight questions and they are yours until midnight.',
      };
    case 'unlocked':
      return {
        mood: 'happy',
        label: 'Unlocked until midnight',
        tone: 'good',
        icon: LockOpen,
        headline: 'Fine. Have them back.',
        line: 'I will be back for them tomorrow.',
      };
    case 'focus':
      return {
        mood: 'stern',
        label: `Focus until ${clockTime(state.until)}`,
        tone: 'brand',
        icon: Timer,
        headline: 'Eyes on your work.',
        line: 'I am sitting on your apps until the timer ends.',
      };
    case 'trip':
      return {
        mood: 'curious',
        label: `Trip out until ${clockTime(state.until)}`,
        tone: 'warn',
        icon: LockOpen,
        headline: 'Off you go.',
        line: `${TRIP_MINUTES} minutes. I am counting.`,
      };
    case 'waiting': {
      const label =
        state.nextLockAt === null ? 'No lock planned' : `Next lock ${format(state.nextLockAt, 'EEE HH:mm')}`;
      return {
        mood: 'asleep',
        label,
        tone: 'plain',
        icon: Clock,
        headline: 'I am off duty.',
        line: 'A session now keeps your apps open all day.',
      };
    }
    case 'off':
      return {
        mood: 'asleep',
        label: 'Locks off',
        tone: 'plain',
        icon: LockOpen,
        headline: 'Nothing to guard.',
        line: 'You can still study. The locks are in Settings.',
      };
  }
}

export function LockCard() {
  const known = useAppSelector(selectShieldStatus) !== undefined;
  const { selection } = useAppSelector(selectLockConfig);
  const { mood, headline, line, ...pill } = lookOf(
    useAppSelector(selectLockState),
    selection ? describeSelection(selection) : 'apps',
  );
  return (
    <Card>
      <Column centred gap="xs" aria-live="polite">
        <Cat mood={known ? mood : 'curious'} size={150} />
        {known && <Pill {...pill} />}
        <Headline centred>{known ? headline : 'Checking the locks.'}</Headline>
        {known && (
          <Small soft centred>
            {line}
          </Small>
        )}
      </Column>
    </Card>
  );
}
