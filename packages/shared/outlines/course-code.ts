export type CourseCode = {
  /** The subject's letters in lower case, or '' where the code has none. */
  prefix: string;
  /** The year of study that the number suggests, or null where there is no number. */
  year: number | null;
};

/** Reads "CHM135H", "chem 101", "CHEM-1010", and "CHMA10H3", where a letter stands for the year. */
export function readCourseCode(code: string): CourseCode {
  const typed = code.normalize('NFKC').toLowerCase().trim();
  const [, subject, yearLetter] = /^([a-z]{3})([a-d])\d\d[hy]\d?$/.exec(typed) ?? [];
  if (subject && yearLetter) return { prefix: subject, year: 'abcd'.indexOf(yearLetter) + 1 };

  const digits = /\d+/.exec(typed)?.[0];
  const year = digits === undefined ? null : digits.length < 3 ? 1 : Math.max(1, Number(digits[0]));
  return { prefix: /^\W*([a-z]+)/.exec(typed)?.[1] ?? '', year };
}
