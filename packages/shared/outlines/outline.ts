import { titleKey } from '../bank';
import type { CourseForm, Field, OutlineReply } from '../schemas';
import { readCourseCode } from './course-code';
import { SUBJECTS, type Subject } from './subjects';

type Course = Pick<CourseForm, 'name' | 'code'>;
type Mention = { subject: Subject; phrase: string };

/** Words that narrow no subject down, as `titleKey` spells them. */
const FILLER = new Set(
  `a an and the of to in for my i intro introduction introductory general basic principle fundamental foundation
  elementary essential survey college university first second year course class module lecture lab human`.split(/\s+/),
);

const spelled = (text: string) =>
  titleKey(text.replace(/&/g, ' and '))
    .replace(/\biii\b/g, '3')
    .replace(/\bii\b/g, '2');

/** The subjects that the name mentions, the most exact first. */
function mentionsIn(name: string): Mention[] {
  const padded = ` ${spelled(name)} `;
  return SUBJECTS.flatMap((subject) => subject.names.map((phrase) => ({ subject, phrase: spelled(phrase) })))
    .filter(({ phrase }) => padded.includes(` ${phrase} `))
    .sort((a, b) => b.phrase.length - a.phrase.length);
}

const saysMoreThan = (name: string, phrases: string[]) => {
  const known = new Set(phrases.flatMap((phrase) => phrase.split(' ')));
  return spelled(name)
    .split(' ')
    .some((word) => !known.has(word) && !FILLER.has(word) && !/\d/.test(word));
};

/** The nearest subject, and whether its topics would suit the course. */
function identify({ name, code }: Course): { subject: Subject; fits: boolean } | null {
  // Students often type the code as the name.
  const { prefix, year } = readCourseCode(code.trim() || (/\d/.test(name) ? name : ''));
  const usual = SUBJECTS.find(({ prefixes }) => prefixes.includes(prefix));
  const family = SUBJECTS.filter((subject) => subject === usual || subject.alsoUnder.includes(prefix));

  const mentions = mentionsIn(name);
  const inFamily = mentions.filter(({ subject }) => family.includes(subject));
  const candidates = usual || inFamily.length > 0 ? inFamily : mentions;
  const mention = candidates.find(({ subject }) => !subject.survey) ?? candidates[0];
  const subject = mention?.subject ?? usual;
  if (!subject) return null;

  const plainName = !saysMoreThan(name, [prefix, ...subject.names.map(spelled)]);
  const exactName = mention !== undefined && !subject.survey && family.includes(subject);
  const firstCourse = year === 1 && family.includes(subject);
  const unnamedLaterCourse = !mention && year !== null && year > 2;
  return { subject, fits: exactName || firstCourse || (plainName && !unnamedLaterCourse) };
}

/** Topics typical of the course's subject. Where the table has none that fit, it offers nothing. */
export function tableOutline(course: Course): OutlineReply {
  const found = identify(course);
  return found?.fits
    ? { subject: found.subject.title, topics: [...found.subject.topics], by: 'table' }
    : { subject: null, topics: [], by: 'table' };
}

export const guessField = (course: Course): Field | null => identify(course)?.subject.field ?? null;
