/** One subject, as the tables spell it. */
export type Entry = {
  title: string;
  /** A broad first course. Its names also occur in those of narrower ones, which its topics would not fit. */
  survey?: true;
  /** Code prefixes that mean this subject unless the name says otherwise, split by spaces. */
  prefixes?: string;
  /** Code prefixes that mean this subject only when the name says so, split by spaces. */
  alsoUnder?: string;
  /** Phrases in course names, split by commas. */
  names: string;
  /** In teaching order, split by semicolons. */
  topics: string;
};
