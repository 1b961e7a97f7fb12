import type { NotePage } from '@pilfer/shared/schemas';
import { useEffect, useState } from 'react';
import { messageOf } from '@/components/useTask';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { readBestPages } from './ownReading';

/** A material's text, read from its file. Neither field is set while it loads, or where there is no text yet. */
export function usePages(id: string): { pages?: NotePage[]; problem?: string } {
  const dispatch = useAppDispatch();
  const head = useAppSelector((state) => state.records.tables.notes[id]);
  const [read, setRead] = useState<ReturnType<typeof usePages>>({});
  useEffect(() => {
    if (!head) return;
    let current = true;
    dispatch(readBestPages(head)).then(
      (pages) => current && setRead({ pages }),
      (error) => current && setRead({ problem: messageOf(error) }),
    );
    return () => {
      current = false;
    };
  }, [dispatch, head]);
  return read;
}
