import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT, usePalette, type ToneName } from '@/theme';

type Props = TextProps & {
  /** A tone's ink, the softer grey, or any colour. */
  tone?: ToneName;
  soft?: boolean;
  colour?: string;
  bold?: boolean;
  centred?: boolean;
};

const styles = StyleSheet.create({
  title: { fontFamily: FONT.display, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: FONT.display, fontSize: 24, lineHeight: 30 },
  subhead: { fontFamily: FONT.display, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT.body, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: FONT.body, fontSize: 14, lineHeight: 20 },
  bold: { fontFamily: FONT.bold },
  centred: { textAlign: 'center' },
});

function Styled({ kind, tone, soft, colour, bold, centred, style, ...rest }: Props & { kind: keyof typeof styles }) {
  const palette = usePalette();
  const color = colour ?? (tone ? palette.tones[tone].ink : soft ? palette.textSoft : palette.text);
  return <Text {...rest} style={[styles[kind], bold && styles.bold, centred && styles.centred, { color }, style]} />;
}

/** A screen's name. */
export const Title = (props: Props) => <Styled kind="title" role="heading" maxFontSizeMultiplier={1.5} {...props} />;
export const Headline = (props: Props) => <Styled kind="headline" maxFontSizeMultiplier={1.6} {...props} />;
export const Subhead = (props: Props) => <Styled kind="subhead" {...props} />;
export const Body = (props: Props) => <Styled kind="body" {...props} />;
export const Small = (props: Props) => <Styled kind="small" {...props} />;
/** The violet line that names a card or a section. */
export const Eyebrow = (props: Props) => <Styled kind="small" bold tone="brand" {...props} />;
