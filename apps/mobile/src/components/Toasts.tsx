import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLUMN, RADIUS, SPACE, usePalette } from '@/theme';
import { Small } from './Type';

export function toast(message: string) {
  Toast.show({ type: 'note', text1: message, visibilityTime: 5000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts() {
  const { text, ground } = usePalette();
  const { top } = useSafeAreaInsets();
  const note = ({ text1, isVisible }: { text1?: string; isVisible: boolean }) =>
    isVisible && (
      <View style={[styles.toast, { backgroundColor: text }]}>
        <Small role="alert" bold colour={ground}>
          {text1}
        </Small>
      </View>
    );
  return <Toast config={{ note }} type="note" topOffset={top + SPACE.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: COLUMN, borderRadius: RADIUS.control, padding: SPACE.lg },
});
