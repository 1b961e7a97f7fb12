import { format } from 'date-fns/format';
import { useState } from 'react';
import { messageOf } from '@/components/useTask';
import { pickPdfs, pickPhotos } from '@/lib/picking';
import { useAppDispatch } from '@/store/hooks';
import { preparePdf, preparePhotos } from './prepare';
import { queueFiles } from './uploads';

export const datedTitle = (what: string) => `${what}, ${format(Date.now(), 'd MMM HH:mm')}`;

/** Picks files and queues them. One bad PDF does not stop the others. */
export function useImports(courseId: string) {
  const dispatch = useAppDispatch();
  const [problems, setProblems] = useState<string[]>([]);
  const [underWay, setUnderWay] = useState(0);
  const report = (problem: string) => setProblems((earlier) => [...earlier, problem]);

  async function importing<File>(pick: () => Promise<File[]>, add: (files: File[]) => Promise<void>) {
    setProblems([]);
    try {
      const picked = await pick();
      if (picked.length === 0) return;
      setUnderWay((count) => count + 1);
      await add(picked).finally(() => setUnderWay((count) => count - 1));
    } catch (error) {
      report(messageOf(error));
    }
  }

  const addPdfs = () =>
    importing(pickPdfs, async (pdfs) => {
      for (const pdf of pdfs) {
        await preparePdf(pdf)
          .then(({ files, fingerprint }) =>
            dispatch(queueFiles({ courseId, kind: 'pdf', title: pdf.name, fingerprint }, files)),
          )
          .catch((error) => report(`${pdf.name}: ${messageOf(error)}`));
      }
    });

  const addPhotos = () =>
    importing(pickPhotos, async (photos) => {
      const { files, fingerprint } = await preparePhotos(photos);
      await dispatch(queueFiles({ courseId, kind: 'photo', title: datedTitle('Photos'), fingerprint }, files));
    });

  return { addPdfs, addPhotos, problems, busy: underWay > 0 };
}
