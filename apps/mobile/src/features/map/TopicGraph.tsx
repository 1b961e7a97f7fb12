import { countOf, percentOf } from '@pilfer/shared/basics';
import type { Concept, Topic } from '@pilfer/shared/study';
import { hierarchy, tree } from 'd3-hierarchy';
import { curveBumpX, line } from 'd3-shape';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Body, Small } from '@/components/Type';
import { SPACE, TARGET, usePalette } from '@/theme';
import { shadeOf } from './shades';

const [TOPIC_X, CONCEPT_X, BRANCHES_WIDTH] = [14, 58, 72];
const branch = line().curve(curveBumpX);

type Props = { topic: Topic; open: boolean; onToggle: () => void; onConcept: (concept: Concept) => void };

function Branches({ topic, onConcept }: Pick<Props, 'topic' | 'onConcept'>) {
  const { tones, outline } = usePalette();
  const rowHeight = TARGET * Math.max(1, useWindowDimensions().fontScale);
  const height = rowHeight * topic.concepts.length;
  const root = tree<Topic | Concept>().size([height, 1])(
    hierarchy<Topic | Concept>(topic, (node) => ('concepts' in node ? node.concepts : null)),
  );
  const rowOf = (at: number) => root.children?.[at]?.x ?? 0;
  return (
    <View style={{ paddingLeft: BRANCHES_WIDTH }}>
      <Svg aria-hidden width={BRANCHES_WIDTH} height={height} style={styles.branches}>
        {topic.concepts.map(({ id }, at) => (
          <Path
            key={id}
            d={
              branch([
                [TOPIC_X, root.x],
                [CONCEPT_X, rowOf(at)],
              ]) ?? ''
            }
            stroke={outline}
            strokeWidth={1.5}
            fill="none"
          />
        ))}
        {topic.concepts.map((concept, at) => (
          <Circle key={concept.id} cx={CONCEPT_X} cy={rowOf(at)} r={8} fill={tones[shadeOf(concept).tone].fill} />
        ))}
        <Circle cx={TOPIC_X} cy={root.x} r={13} fill={tones[topicShade(topic).tone].fill} />
      </Svg>
      {topic.concepts.map((concept) => (
        <Tappable
          key={concept.id}
          onPress={() => onConcept(concept)}
          style={[styles.row, styles.leaf, { height: rowHeight }]}
        >
          <Small numberOfLines={2} style={styles.grow}>
            {concept.title}
          </Small>
          <Small soft>{concept.lastSeen === null ? 'New' : percentOf(concept.mastery)}</Small>
        </Tappable>
      ))}
    </View>
  );
}

const topicShade = ({ mastery, concepts }: Topic) =>
  shadeOf({ mastery, lastSeen: concepts.find((concept) => concept.lastSeen !== null)?.lastSeen ?? null });

/** One topic. Folded, its concepts are a row of dots; open, each is a named branch. */
export function TopicGraph({ topic, open, onToggle, onConcept }: Props) {
  const { tones, textSoft } = usePalette();
  const Chevron = open ? ChevronDown : ChevronRight;
  if (!topic.concepts.length) return <Small soft>{`${topic.title} · no notes yet`}</Small>;
  return (
    <View>
      <Tappable aria-expanded={open} onPress={onToggle} style={styles.row}>
        <Column gap="xs" grow>
          <Body bold>{topic.title}</Body>
          <Small soft>{`${percentOf(topic.mastery)} · ${countOf(topic.concepts.length, 'concept')}`}</Small>
          {!open && (
            <View style={styles.dots}>
              {topic.concepts.map((concept) => (
                <View key={concept.id} style={[dotStyle, { backgroundColor: tones[shadeOf(concept).tone].fill }]} />
              ))}
            </View>
          )}
        </Column>
        <Chevron color={textSoft} size={20} />
      </Tappable>
      {open && <Branches topic={topic} onConcept={onConcept} />}
    </View>
  );
}

export const dotStyle = { width: 12, height: 12, borderRadius: 6 };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  // The row reaches back over its dot, so that the dot can be tapped too.
  leaf: { marginLeft: -SPACE.xl, paddingLeft: SPACE.xl },
  branches: { position: 'absolute', top: 0, left: 0 },
  grow: { flex: 1 },
  dots: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
