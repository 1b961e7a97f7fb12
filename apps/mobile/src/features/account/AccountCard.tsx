import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import { ListRow } from '@/components/ListRow';
import { Eyebrow } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { selectSendable } from '@/features/sync/selectors';
import { syncRequested } from '@/features/sync/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AppState } from '@/store/types';
import { signOut, uploadKeptMaterials } from './actions';
import { selectAccount, selectKeptLocalCount } from './selectors';
import { changesWords, materialsWords } from './words';

function selectSyncWords(state: AppState): string {
  const { online, trouble, syncedAt } = state.sync;
  const waiting = selectSendable(state).length;
  if (waiting > 0) return `${changesWords(waiting)} waiting ${online ? 'to be backed up' : 'for connection'}`;
  if (!online) return 'Backed up. Offline for now.';
  if (trouble !== null) return 'Backed up';
  return syncedAt === null ? 'Syncing…' : 'Backed up and in sync';
}

export function AccountCard() {
  const account = useAppSelector(selectAccount);
  return (
    <Card>
      <Eyebrow>Account</Eyebrow>
      {account?.state === 'signed-in' ? (
        <SignedIn email={account.email} />
      ) : (
        <ListRow
          icon={LogIn}
          tone={account?.state === 'expired' ? 'warn' : 'brand'}
          title={account?.state === 'expired' ? 'Sign in again' : 'Sign in'}
          detail={
            account
              ? `Your data is still here. It syncs once you sign in as ${account.email}.`
              : 'Your data is on this phone only. Sign in to back it up and to read scans and PDFs.'
          }
          onPress={() => router.push('/sign-in')}
        />
      )}
    </Card>
  );
}

function SignedIn({ email }: { email: string }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [run] = useTask();
  const syncWords = useAppSelector(selectSyncWords);
  const trouble = useAppSelector(({ sync }) => (sync.online ? sync.trouble : null));
  const kept = useAppSelector(selectKeptLocalCount);

  async function upload() {
    const message = `The text, files and questions of ${materialsWords(kept)} will be sent to your account.`;
    if (await confirm({ title: 'Upload your earlier notes?', message, yes: 'Upload' }))
      await dispatch(uploadKeptMaterials());
  }

  async function leave() {
    const message = 'Your courses and locks stay on this phone. Nothing is backed up until you sign in again.';
    if (await confirm({ title: 'Sign out?', message, yes: 'Sign out' })) await dispatch(signOut());
  }

  return (
    <>
      <ListRow icon={UserRound} title={email} detail={syncWords} />
      {trouble !== null && (
        <Banner message={trouble} actions={[{ label: 'Sync now', onPress: () => dispatch(syncRequested()) }]} />
      )}
      {kept > 0 && (
        <ListRow
          icon={CloudUpload}
          title="Upload earlier notes"
          detail={`${materialsWords(kept)} on this phone only`}
          onPress={() => void run(upload)}
        />
      )}
      <ListRow icon={LogOut} title="Sign out" onPress={() => void run(leave)} />
    </>
  );
}
