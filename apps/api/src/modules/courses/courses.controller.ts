import { courseSchema } from '@pilfer/shared/schemas';
import { idInPath, type Call } from '../../utils/endpoint';
import { Problem } from '../../utils/problem';
import { deleteForGood } from '../sync/sync.service';
import { storeCourse } from './courses.service';

export function onPutCourse({ backend, caller, request }: Call) {
  const course = courseSchema.parse(request.body);
  if (course.id !== idInPath(request)) throw new Problem(400, 'invalid', 'The course and its address differ in id.');
  return storeCourse(backend, caller.accountId, course);
}

export const onRemoveCourse = ({ backend, caller, request }: Call) =>
  deleteForGood(backend, caller.accountId, 'course', idInPath(request));
