import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '@/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every flat control: a button by default, large enough for a thumb, dimmed while pressed. */
export function Tappable({ style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.65 },
      ]}
    />
  );
}
