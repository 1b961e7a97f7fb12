import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, usePalette, type ToneName } from '@/theme';
import { QuietButton } from './Buttons';
import { Column, Line } from './Layout';
import { Small } from './Type';

type Props = { message: string; tone?: ToneName; actions?: { label: string; onPress: () => void }[] };

/** Something that the student should know, with what to do about it. */
export function Banner({ message, tone = 'warn', actions = [] }: Props) {
  const { tint, ink } = usePalette().tones[tone];
  const urgent = tone === 'warn' || tone === 'bad';
  const Icon = urgent ? TriangleAlert : Info;
  return (
    <Column gap="xs" style={[styles.banner, { backgroundColor: tint }]}>
      <Line>
        <Icon color={ink} size={20} />
        <Small role={urgent ? 'alert' : undefined} bold colour={ink} style={styles.message}>
          {message}
        </Small>
      </Line>
      {actions.length > 0 && (
        <Line wrap style={styles.actions}>
          {actions.map((action) => (
            <QuietButton key={action.label} tone={tone} outlined {...action} />
          ))}
        </Line>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.control, padding: SPACE.md },
  message: { flex: 1 },
  actions: { justifyContent: 'flex-end' },
});
