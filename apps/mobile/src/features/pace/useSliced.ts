import { adviceOf, obstacleOf, type Advice, type Sliced, type StudyRecord } from '@pilfer/shared/pace';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

const SLICE_MS = 10;

/**
 * Runs memoised `work` between frames, while its screen is in front.
 * `result` is the latest to finish, and `fresh` says whether it came from this `work`.
 */
export function useSliced<Result>(work: (() => Sliced<Result>) | undefined) {
  const [done, setDone] = useState<{ work: unknown; result: Result }>();
  const fresh = done !== undefined && done.work === work;
  useFocusEffect(
    useCallback(() => {
      if (!work || fresh) return;
      const steps = work();
      const runSlice = () => {
        const until = performance.now() + SLICE_MS;
        let step = steps.next();
        while (!step.done && performance.now() < until) step = steps.next();
        if (step.done) setDone({ work, result: step.value });
        else timer = setTimeout(runSlice);
      };
      let timer = setTimeout(runSlice);
      return () => clearTimeout(timer);
    }, [work, fresh]),
  );
  return { result: work && done?.result, fresh };
}

const advised = new WeakMap<StudyRecord, Advice>();

/** Today, the map and the Pace screen share one answer. Undefined where there can be no forecast. */
export function* sharedAdvice(record: StudyRecord | undefined): Sliced<Advice | undefined> {
  if (!record || obstacleOf(record)) return undefined;
  const advice = advised.get(record) ?? (yield* adviceOf(record));
  advised.set(record, advice);
  return advice;
}

export function useAdvice(record: StudyRecord): Advice | undefined {
  const { result, fresh } = useSliced(useMemo(() => () => sharedAdvice(record), [record]));
  return fresh ? result : undefined;
}
