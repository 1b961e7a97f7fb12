import { isFunctionWord } from '../../gate/language';
import { hasDebris } from '../../gate/markup';
import type { Block } from './blocks';

const NUMBERING =
  /^(?:(?:[a-z]{2,6} ?(?:\d{3}\w?)?[ :–-]+)?(?:chapter|ch\.?|lecture|lec|week|unit|topic|section|part|module|lesson|slide|kapitel|chapitre|tema) ?\d+[\d.]*\s*[-–—:.]?\s*|\d{1,2}(?:\.\d+)*[.)]?\s+|[IVX]{1,4}\.\s+)/i;
const SAYS_NOTHING =
  /^(?:introduction|intro|overview|summary|conclusions?|notes?|background|motivation|key (?:terms|points|concepts|ideas)|definitions?|glossary|vocab(?:ulary)?|terminology|examples?|recap|review|abstract|misc|other|basics|steps|procedure|methods?|results|discussion|solutions?)$/i;

/** No vowel, an opening that no word has, or one of the few that read as words. */
const ACRONYM =
  /\d|^[^AEIOUY]+$|^(?!S[CKMNPQTWZ]|[BCDFGKPSTVW][LR]|[CGKPRSTW]H|[DTZ]W|[GKP]N|P[FST]|MC)[B-DF-HJ-NP-TV-XZ]{2}[A-Z]{2,3}$|^(?:US?ART|ASCII|BIOS|NATO|NASA|OPEC|OECD|UNESCO|AIDS|ANOVA|ELISA|NADP?H|IPCC|IFRS|GAAP)$/;

/** "THE STAMP ACT" becomes "The Stamp Act"; a lone word may be an acronym, and stays. */
function calmed(title: string): string {
  if (/\p{Ll}/u.test(title) || !/\p{Lu}{6}|\p{Lu}{3} \p{Lu}{3}/u.test(title)) return title;
  return title.replace(/[\p{L}\d’']+/gu, (word, at: number) => {
    const low = word.toLowerCase();
    if (isFunctionWord(low)) return at ? low : word.charAt(0) + low.slice(1);
    const isAcronym = word.length <= 3 ? !/^(?:ACT|WAR|LAW|NEW|AGE|ERA|TAX|USE|KEY)$/.test(word) : ACRONYM.test(word);
    return isAcronym ? word : word.charAt(0) + low.slice(1);
  });
}

export const capitalised = (text: string): string =>
  /^[a-zß-ÿа-я](?![\p{Lu}\d]|$| ?[=(])/u.test(text) ? text.charAt(0).toUpperCase() + text.slice(1) : text;

/** A heading without its numbering, shouting and trailing marks. */
export const titleOf = (heading: string): string =>
  capitalised(
    heading
      .slice(0, 200)
      .replace(NUMBERING, '')
      .split(/( [-–] ?|: )/)
      .map(calmed)
      .join('')
      .replace(/\(?\b(?:cont(?:inued|'d|d|\.)|\d+ ?(?:\/|of) ?\d+)\)?$/i, '')
      .replace(/[\s:：#.!–-]+$/, '')
      .trim(),
  );

export const isTelling = (title: string): boolean =>
  /\p{L}/u.test(title) && !SAYS_NOTHING.test(title) && !hasDebris(title);

/** The headings and list items that a block stands under, nearest first. */
export function ancestorsOf(block: Block): Block[] {
  const ancestors: Block[] = [];
  for (let above = block.parent; above; above = above.parent) ancestors.push(above);
  return ancestors;
}

export function topicOf(block: Block): string | null {
  const titles = [block, ...ancestorsOf(block)]
    .filter(({ kind }) => kind === 'heading')
    .map(({ text }) => titleOf(text));
  return titles.find(isTelling) ?? null;
}
