import { courseSchema } from '@pilfer/shared/schemas';
import type { Endpoint } from '../../utils/endpoint';
import { onPutCourse, onRemoveCourse } from './courses.controller';

export const courseRoutes: Endpoint[] = [
  { method: 'put', path: '/courses/:id', summary: 'Add or edit a course', body: courseSchema, controller: onPutCourse },
  {
    method: 'delete',
    path: '/courses/:id',
    summary: 'Delete a course with its topics, materials, questions and files',
    controller: onRemoveCourse,
  },
];
