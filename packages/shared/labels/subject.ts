import type { Figure, NotePage } from '../schemas';
import { isTelling, titleOf } from '../writer/layout/titles';
import { CAPTION, VIEW } from './askable';

const plain = (line: string) => line.replace(/^#+ |\*\*/g, '').trim();

function headingsOf(page: NotePage) {
  return [...page.text.matchAll(/^(#+) (.+)$/gm)]
    .map(([line, marks = '']) => ({
      page: page.number,
      level: marks.length,
      title: titleOf(plain(line)),
    }))
    .filter(({ title }) => isTelling(title) && !VIEW.test(title));
}

/** What a figure shows, from its caption or its page's heading, and the heading above that. */
export function subjectOf(figure: Figure, pages: NotePage[]): { title: string | null; topic: string | null } {
  const headings = pages.filter(({ number }) => number <= figure.page).flatMap(headingsOf);
  const here = headings.filter(({ page }) => page === figure.page);
  // Only a heading at the top of the page is sure to stand above the figure.
  const leads = here.length > 0 && /^#+ /.test(pages.find(({ number }) => number === figure.page)?.text ?? '');
  const heading = leads ? here[0] : headings.findLast(({ page }) => page < figure.page);

  const lines =
    pages
      .find(({ number }) => number === figure.page)
      ?.text.split('\n')
      .map(plain) ?? [];
  const captions = lines.filter((line) => CAPTION.test(line) && /^\P{Ll}/u.test(line.replace(CAPTION, '')));
  // With two captions on a page there is no telling which is this figure's.
  const caption = captions.length === 1 ? captions[0]?.replace(CAPTION, '').split(/[.:;](?:\s|$)/)[0] : undefined;
  if (caption && caption.length <= 80) return { title: caption, topic: heading?.title ?? null };

  if (!heading || !leads) return { title: null, topic: heading?.title ?? null };
  const above = headings.slice(0, headings.indexOf(heading)).findLast(({ level }) => level < heading.level);
  return { title: heading.title, topic: (above ?? heading).title };
}
