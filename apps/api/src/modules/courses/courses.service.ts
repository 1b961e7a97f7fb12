import type { Course } from '@pilfer/shared/schemas';
import type { Backend } from '../../backend';
import { withLedger } from '../../services/ledger';
import { deleted } from '../../utils/problem';
import { mergeChanges } from '../sync/sync.service';

export function storeCourse(backend: Backend, accountId: string, course: Course): Promise<void> {
  return withLedger(backend.database, accountId, async (ledger) => {
    if (await ledger.anyDeleted([course.id])) throw deleted('course');
    await mergeChanges(backend, ledger, [{ table: 'course', row: course }]);
  });
}
