import { createContext, use, type ReactNode } from 'react';
import { QuietButton, RaisedButton } from './Buttons';
import { Sheet } from './Sheet';
import { Body } from './Type';
import { useAsked } from './useAsked';

type Request = { title: string; message: string; yes: string; no?: string; danger?: boolean };

const ConfirmContext = createContext<(request: Request) => Promise<boolean>>(async () => false);

/** `await confirm({ ... })` is true for yes. Alert.alert would do nothing in a browser. */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [pending, ask] = useAsked<Request, boolean>();
  return (
    <ConfirmContext value={ask}>
      {children}
      {pending && (
        <Sheet title={pending.request.title} onClose={() => pending.answer(false)}>
          <Body soft>{pending.request.message}</Body>
          <RaisedButton
            label={pending.request.yes}
            solid={pending.request.danger ? 'rose' : 'violet'}
            onPress={() => pending.answer(true)}
          />
          <QuietButton label={pending.request.no ?? 'Cancel'} onPress={() => pending.answer(false)} />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
