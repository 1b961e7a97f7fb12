import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET, usePalette, type ToneName } from '@/theme';
import { Column, Line } from './Layout';
import { Tappable } from './Tappable';
import { Body, Small } from './Type';

type Props = {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: ToneName;
  onPress?: () => void;
  /** Takes the arrow's place. It lies outside the row's button, so it may be a control itself. */
  trailing?: ReactNode;
};

/** One line of a list inside a card. */
export function ListRow({ title, detail, icon: Icon, tone = 'brand', onPress, trailing }: Props) {
  const { tones, textSoft } = usePalette();
  const content = (
    <>
      {Icon && (
        <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
          <Icon color={tones[tone].ink} size={20} />
        </View>
      )}
      <Column gap="none" grow>
        <Body bold tone={tone === 'bad' ? 'bad' : undefined}>
          {title}
        </Body>
        {detail !== undefined && <Small soft>{detail}</Small>}
      </Column>
      {onPress && !trailing && <ChevronRight color={textSoft} size={20} />}
    </>
  );
  return (
    <Line>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.row}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing}
    </Line>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: TARGET },
  badge: { width: 40, height: 40, borderRadius: RADIUS.small, alignItems: 'center', justifyContent: 'center' },
});
