import { useState } from 'react';
import type * as z from 'zod';
import { QuietButton, RaisedButton } from './Buttons';
import { FormInput } from './FormInput';
import { Sheet } from './Sheet';
import { messageOf } from './useTask';

type Props = {
  title: string;
  initial?: string;
  schema: z.ZodType<string>;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for one name, and closes once it is saved. */
export function NameSheet({ title, initial = '', schema, onSave, onClose }: Props) {
  const [name, setName] = useState(initial);
  const [error, setError] = useState<string>();
  const save = () => {
    const parsed = schema.safeParse(name);
    if (parsed.success) onSave(parsed.data).then(onClose, (failure) => setError(messageOf(failure)));
    else setError(parsed.error.issues[0]?.message);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <FormInput
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        error={error}
        autoFocus
        returnKeyType="done"
      />
      <RaisedButton label="Save" onPress={save} />
      <QuietButton label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
