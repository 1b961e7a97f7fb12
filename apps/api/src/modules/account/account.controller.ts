import type { Call } from '../../utils/endpoint';
import { eraseAccount } from './account.service';

export const onEraseAccount = ({ backend, caller }: Call) => eraseAccount(backend, caller.accountId);
