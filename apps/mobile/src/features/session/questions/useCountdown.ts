import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** Seconds left. It stands still unless `running`, and while the app is not in front. */
export function useCountdown(seconds: number, running: boolean, onEnd: () => void): number {
  const [left, setLeft] = useState(seconds);
  const end = useEffectEvent(onEnd);
  const over = left === 0;

  useEffect(() => {
    if (!running) return;
    if (over) return end();
    const timer = setInterval(() => {
      const away = AppState.currentState === 'background' || AppState.currentState === 'inactive';
      if (!away) setLeft((before) => Math.max(0, before - 1));
    }, 1000);
    return () => clearInterval(timer);
  }, [running, over]);

  return left;
}
