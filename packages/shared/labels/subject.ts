import type { Figure, NotePage } from '../schemas';
import { CAPTION, VIEW } from './askable';

const plain = (line: string) => line.replace(/^#+ |\*\*/g, '').trim();

function headingsOf(page: NotePage) {
  return [...page.text.matchAll(/^(#+) (.+)$/gm)]
    .map(([line, marks = '']) => ({
      page: page.number,
      level: marks.length,
      title: plain(line),
    }))
    .filter(({ title }) => !VIEW.test(title));
}

/** What a figure shows, from its caption or its page's heading, and the heading above that. */
export function subjectOf(figure: Figure, pages: NotePage[]): { title: string | null; topic: string | null } {
  const headings = pages.filter(({ number }) => number <= figure.page).flatMap(headingsOf);
  const here = headings.filter(({ page }) => page === figure.page);
  const heading = here[0] ?? headings.at(-1);

  const lines =
    pages
      .find(({ number }) => number === figure.page)
      ?.text.split('\n')
      .map(plain) ?? [];
  const captions = lines.filter((line) => CAPTION.test(line) && /^\P{Ll}/u.test(line.replace(CAPTION, '')));
  // With two captions on a page there is no telling which is this figure's.
  const caption = captions.length === 1 ? captions[0]?.replace(CAPTION, '').split(/[.:;](?:\s|$)/)[0] : undefined;
  if (caption && caption.length <= 80) return { title: caption, topic: heading?.title ?? null };

  if (!heading || !here.length) return { title: null, topic: heading?.title ?? null };
  const above = headings.slice(0, headings.indexOf(heading)).findLast(({ level }) => level < heading.level);
  return { title: heading.title, topic: (above ?? heading).title };
}
