import { useColorScheme } from 'react-native';
import { Labelled, useInputLook } from '../FormInput';
import type { MomentInputProps } from './types';

/** The browser's own picker, as the native one draws nothing here. */
export function MomentInput({ kind, label, value, onChange, hint, error, autoOpen }: MomentInputProps) {
  const { paddingHorizontal, paddingVertical, ...look } = useInputLook(error);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Labelled label={label} hint={hint} error={error}>
      <input
        type={kind}
        aria-label={label}
        autoFocus={autoOpen}
        max={kind === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        style={{
          ...look,
          padding: `${paddingVertical}px ${paddingHorizontal}px`,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
          colorScheme,
        }}
      />
    </Labelled>
  );
}
