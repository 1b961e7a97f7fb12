import { eraseLocks } from '@/features/lock/actions';
import { forgetJsonFile } from '@/lib/export';
import { eraseRecords } from '@/store/records';
import type { Thunk } from '@/store/types';
import { signOut } from './actions';
import { EXPORT_NAME } from './exportData';

/** Lifts the shields and leaves the app as a new install. */
export const erasePhone = (): Thunk<Promise<void>> => async (dispatch, _getState, { api }) => {
  // A full disk cannot save the sign-out, and erasing is the way to free it.
  await dispatch(signOut()).catch(() => api.vault.write(null));
  await dispatch(eraseLocks());
  await dispatch(eraseRecords());
  forgetJsonFile(EXPORT_NAME);
};
