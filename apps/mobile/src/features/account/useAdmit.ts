import type { Grant } from '@pilfer/shared/schemas';
import { useConfirm } from '@/components/Confirm';
import { useAppDispatch } from '@/store/hooks';
import { acceptGrant, revoke } from './actions';
import { erasePhone } from './erase';
import { selectAccount, selectUnaskedMaterialIds } from './selectors';
import { materialsWords } from './words';

/** Asks what a sign-in needs to know about the data already here. Resolves false if the student backs out. */
export function useAdmit() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const currentState = () => dispatch((_dispatch, getState) => getState());

  return async (grant: Grant): Promise<boolean> => {
    const owner = selectAccount(currentState());
    if (owner && owner.accountId !== grant.account.id) {
      const agreed = await confirm({
        title: 'Erase this phone’s data first?',
        message: `This phone holds the data of ${owner.email === grant.account.email ? 'an account that was deleted' : owner.email}. Signing in as ${grant.account.email} erases it here. Whatever was not backed up is lost.`,
        yes: 'Erase and sign in',
        danger: true,
      });
      if (!agreed) {
        dispatch(revoke(grant.refreshToken));
        return false;
      }
      await dispatch(erasePhone());
    }
    const earlier = selectUnaskedMaterialIds(currentState());
    const upload =
      earlier.length === 0 ||
      (await confirm({
        title: 'Upload your earlier notes?',
        message: `You added ${materialsWords(earlier.length)} before signing in. Uploaded notes are backed up, and scans and PDFs among them get read. You can also do this later in Settings.`,
        yes: 'Upload',
        no: 'Keep on this phone',
      }));
    await dispatch(acceptGrant(grant, upload ? [] : earlier));
    return true;
  };
}
