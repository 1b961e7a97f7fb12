import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE, usePalette } from '@/theme';
import { Line } from './Layout';
import { Tappable } from './Tappable';
import { Eyebrow, Title } from './Type';
import { Washes } from './Washes';

/** Goes back, or to Today when the screen was opened by a link. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The ground of a screen, clear of the status bar and the keyboard. A tab leaves the home bar to the tab bar. */
export function Ground({ children, tab }: { children: ReactNode; tab?: boolean }) {
  const insets = useSafeAreaInsets();
  const { ground } = usePalette();
  return (
    <View style={[styles.fill, { backgroundColor: ground }]}>
      <Washes />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View role="main" style={[styles.fill, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

type Props = {
  title?: string;
  /** Sits beside the title. */
  accessory?: ReactNode;
  /** The words beside the back arrow. Without them there is no arrow. */
  back?: string;
  onBack?: () => void;
  /** Stays at the bottom, above the keyboard. It holds the main button. */
  footer?: ReactNode;
  tab?: boolean;
  children?: ReactNode;
};

export function Screen({ title, accessory, back, onBack = goBack, footer, tab, children }: Props) {
  const { text } = usePalette();
  return (
    <Ground tab={tab}>
      {back !== undefined && (
        <View style={screenStyles.column}>
          <Tappable
            aria-label={back === 'Back' || back === 'Cancel' ? back : `Back to ${back}`}
            onPress={() => onBack()}
            style={styles.back}
          >
            <ChevronLeft color={text} size={26} />
            <Eyebrow numberOfLines={1} style={styles.shrink}>
              {back}
            </Eyebrow>
          </Tappable>
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenStyles.column, styles.content, back === undefined && styles.topmost]}
      >
        {title !== undefined && (
          <Line spread wrap>
            <Title style={styles.shrink}>{title}</Title>
            {accessory}
          </Line>
        )}
        {children}
      </ScrollView>
      {footer ? <View style={[screenStyles.column, styles.footer]}>{footer}</View> : null}
    </Ground>
  );
}

export const screenStyles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN, alignSelf: 'center', paddingHorizontal: SPACE.lg },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: SPACE.sm,
    marginLeft: -SPACE.xs,
    gap: SPACE.xs,
  },
  content: { flexGrow: 1, gap: SPACE.md, paddingBottom: SPACE.xl },
  topmost: { paddingTop: SPACE.xl },
  footer: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
