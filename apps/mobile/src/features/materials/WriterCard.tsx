import { countOf } from '@pilfer/shared/basics';
import { LIMITS, type Bank } from '@pilfer/shared/schemas';
import { Banner } from '@/components/Banner';
import { Bar } from '@/components/Bar';
import { QuietButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { toast } from '@/components/Toasts';
import { Body, Small, Subhead } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { selectMayUpload } from '@/features/account/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pagesCovered, writtenBy } from './coverage';
import { askModel } from './uploads';
import { writeMoreOnPhone } from './writing';

/** Who wrote a material's questions, from which pages, and the way to more. */
export function WriterCard({ bank: { id, questions }, summary }: { bank: Bank; summary: string }) {
  const dispatch = useAppDispatch();
  const pageCount = useAppSelector(({ records }) => records.tables.notes[id]?.pageCount ?? 1);
  const online = useAppSelector(({ sync }) => sync.online);
  const writing = useAppSelector((state) =>
    selectMayUpload(state, id) ? state.records.tables.processing[id]?.writing : undefined,
  );
  const [run, busy] = useTask();
  const { state = 'none', done = 0, total = 0, error = null } = writing ?? {};
  const atWork = state === 'queued' || state === 'running';

  const more = () =>
    run(async () => {
      if (state !== 'none') return dispatch(askModel(id));
      const added = await dispatch(writeMoreOnPhone(id));
      toast(
        added > 0 ? `${countOf(added, 'question')} added.` : 'These notes hold no more good questions. Add more text.',
      );
    });

  return (
    <Card>
      <Subhead>{summary}</Subhead>
      {questions.length > 0 && <Small soft>{writtenBy(questions)}</Small>}
      {questions.length > 0 && pageCount > 1 && (
        <Small soft>{`Pages covered: ${pagesCovered(questions)} of ${pageCount}`}</Small>
      )}
      {atWork && (
        <>
          <Body>
            {online
              ? 'The cat’s model is writing. You can play these meanwhile.'
              : 'The model’s questions: Needs connection'}
          </Body>
          <Bar share={total > 0 ? done / total : 0} label="The model’s progress" />
        </>
      )}
      {state === 'failed' && (
        <Banner
          message={error ?? 'The model could not write questions.'}
          actions={[{ label: 'Retry', onPress: more }]}
        />
      )}
      {!atWork && state !== 'failed' && questions.length < LIMITS.questionsPerMaterial && (
        <QuietButton label="More questions" outlined busy={busy} onPress={more} />
      )}
    </Card>
  );
}
