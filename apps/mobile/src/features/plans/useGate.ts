import { router } from 'expo-router';
import { useAppSelector } from '@/store/hooks';
import { selectAllowance } from './selectors';

export type Need = 'courses' | 'materials' | 'outlines' | 'focusBlocks';

let interrupted: (() => void) | null = null;

/** The action that the paywall interrupted, once. */
export function takeInterrupted() {
  const action = interrupted;
  interrupted = null;
  return action;
}

/** `gate(need, action, used)` runs the action if the plan allows it, or else after a purchase on the paywall. */
export function useGate() {
  const allowance = useAppSelector(selectAllowance);
  return (need: Need, action: () => void, used = 0) => {
    const limit = allowance[need];
    if (typeof limit === 'number' ? used < limit : limit) return action();
    interrupted = action;
    router.push({ pathname: '/paywall', params: { need } });
  };
}
