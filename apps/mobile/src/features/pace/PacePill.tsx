import Calendar from 'lucide-react-native/icons/calendar';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Gauge from 'lucide-react-native/icons/gauge';
import { Pill } from '@/components/Pill';
import { useAppSelector } from '@/store/hooks';
import { selectStanding } from './selectors';
import { COLOUR_TONES, standingWords } from './wording';

/** A course's pace in a word or two. */
export function PacePill({ courseId }: { courseId: string }) {
  const standing = useAppSelector((state) => selectStanding(state, courseId));
  if (!standing) return null;
  const label = standingWords(standing);
  if (standing.kind === 'running') return <Pill label={label} tone={COLOUR_TONES[standing.colour]} icon={Gauge} />;
  return <Pill label={label} icon={standing.kind === 'noNotes' ? FilePlus : Calendar} />;
}
