import { View, type ViewProps } from 'react-native';
import { SPACE } from '@/theme';

type Props = ViewProps & { gap?: keyof typeof SPACE | 'none'; grow?: boolean };

const spacing = (gap: Props['gap'] = 'sm') => (gap === 'none' ? 0 : SPACE[gap]);
const GROW = { flex: 1, minWidth: 0 };

export function Column({ gap, grow, centred, style, ...rest }: Props & { centred?: boolean }) {
  return <View {...rest} style={[{ gap: spacing(gap) }, grow && GROW, centred && { alignItems: 'center' }, style]} />;
}

export function Line({ gap, grow, wrap, spread, style, ...rest }: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: spacing(gap) },
        grow && GROW,
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
