import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONT, RADIUS, SPACE, usePalette } from '@/theme';
import { Column } from './Layout';
import { Small } from './Type';

type Labels = { label: string; hint?: string; error?: string | null };

/** Puts a label above a control, and its error or hint below. */
export function Labelled({ label, hint, error, children }: Labels & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Small bold>{label}</Small>
      {children}
      {error ? (
        <Small role="alert" tone="bad" bold>
          {error}
        </Small>
      ) : (
        hint !== undefined && <Small soft>{hint}</Small>
      )}
    </Column>
  );
}

export function useInputLook(error?: string | null) {
  const { text, card, outline, tones } = usePalette();
  return { ...styles.input, color: text, backgroundColor: card, borderColor: error ? tones.bad.fill : outline };
}

export function FormInput({ label, hint, error, style, ...rest }: Labels & TextInputProps) {
  const { textSoft } = usePalette();
  const look = useInputLook(error);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={textSoft}
        {...rest}
        style={[look, rest.multiline && styles.multiline, style]}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    fontFamily: FONT.body,
    fontSize: 16,
  },
  multiline: { minHeight: 180, textAlignVertical: 'top' },
});
