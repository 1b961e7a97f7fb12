import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirm } from './Confirm';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  danger: true,
};

/**
 * Asks before the screen is left by any means, swipe and hardware button included, while `guarded` holds.
 * Returns a function to call before leaving on purpose, as after a save.
 */
export function useLeaveGuard(guarded: boolean, question = DISCARD): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);
  usePreventRemove(guarded, async ({ data }) => {
    if (released.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
