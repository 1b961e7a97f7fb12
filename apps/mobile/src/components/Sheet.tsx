import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE, usePalette } from '@/theme';
import { Headline } from './Type';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A dialog at the bottom of the screen. Render it to show it. */
export function Sheet({ title, onClose, children }: Props) {
  const { sheet, scrim } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <BlurView intensity={12} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { backgroundColor: scrim, paddingTop: insets.top + SPACE.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: sheet, marginBottom: insets.bottom + SPACE.md }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Headline role="heading">{title}</Headline>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', paddingHorizontal: SPACE.md },
  sheet: { width: '100%', maxWidth: COLUMN, flexShrink: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  content: { padding: SPACE.xl, gap: SPACE.md },
});
