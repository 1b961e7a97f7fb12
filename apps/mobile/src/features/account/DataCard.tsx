import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import { ListRow } from '@/components/ListRow';
import { toast } from '@/components/Toasts';
import { Eyebrow } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { offerJsonFile } from '@/lib/export';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AppState } from '@/store/types';
import { deleteOnServer } from './actions';
import { erasePhone } from './erase';
import { EXPORT_NAME, exportedData } from './exportData';
import { selectAccount, selectSignedIn } from './selectors';

function selectEraseCost(state: AppState): string {
  if (!selectAccount(state)) return 'There is no backup, so this cannot be undone.';
  const { outbox, tables } = state.records;
  const unread = Object.keys(tables.material).some((id) => !tables.notes[id] && !tables.processing[id]);
  return unread || Object.keys(outbox).length > 0
    ? 'Some of it is not backed up and will be lost. Your account keeps the rest.'
    : 'Your account keeps its copy.';
}

export function DataCard() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [run] = useTask();
  const [runDeletion, deleting] = useTask((message) => toast(`Could not delete your account. ${message}`));
  const signedIn = useAppSelector(selectSignedIn);
  const eraseCost = useAppSelector(selectEraseCost);

  const exportAll = async () => offerJsonFile(EXPORT_NAME, await dispatch(exportedData()));

  async function erase() {
    const message = `Your courses, notes and progress leave this phone, and your apps unlock. ${eraseCost}`;
    if (await confirm({ title: 'Erase this phone’s data?', message, yes: 'Erase', danger: true }))
      await dispatch(erasePhone());
  }

  async function deleteAccount() {
    const message =
      'Your courses, notes, files and progress are erased from the server and this phone, and your apps unlock. This cannot be undone. A subscription must be cancelled in the store.';
    if (!(await confirm({ title: 'Delete your account?', message, yes: 'Delete for good', danger: true }))) return;
    await runDeletion(async () => {
      await dispatch(deleteOnServer());
      await run(() => dispatch(erasePhone()));
    });
  }

  return (
    <Card>
      <Eyebrow>Your data</Eyebrow>
      <ListRow
        icon={Download}
        title="Export my data"
        detail="Courses, notes, questions and answers in one file"
        onPress={() => void run(exportAll)}
      />
      <ListRow icon={Eraser} tone="bad" title="Erase this phone's data" onPress={() => void run(erase)} />
      {signedIn && (
        <ListRow
          icon={UserRoundX}
          tone="bad"
          title="Delete account"
          onPress={() => void deleteAccount()}
          trailing={deleting ? <ActivityIndicator aria-label="Working" /> : undefined}
        />
      )}
    </Card>
  );
}
