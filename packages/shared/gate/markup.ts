import { GARBLED, plainMaths } from './maths';

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' ', '#39': "'" };

/** Evens out the ways in which editors and systems save the same text. */
export const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029\u0085\f\v]/g, '\n')
    .replace(/[\u00a0\u2000-\u200a\u202f\u3000]/g, ' ')
    .replace(/(?![\n\t])\p{Cc}\[[\d;]{0,12}m/gu, '')
    .replace(/[\u200b\u2060\ufeff\u00ad]|(?![\n\t])\p{Cc}/gu, '')
    .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'));

/** A paragraph of Markdown, HTML or LaTeX as a reader would see it. Bounded repeats keep the time linear. */
export const withoutMarkup = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .replace(/!\[[^\]]{0,200}\]\([^)]{0,500}\)|!\[\[[^\]]{0,200}\]\]/g, '')
    .replace(/ ?\((?:see )?(?:\[link\]|(?:fig(?:ure|\.)?|table) ?\d[\d.]{0,5})[a-z]{0,2}\)/gi, '')
    .replace(/,? (?:such as|as (?:seen|shown) in) \[link\],?/g, '')
    .replace(/\[\[(?:[^\]|]{0,200}\|)?([^\]]{0,200})\]\]/g, '$1')
    .replace(/\[([^\]]{0,200})\]\([^)]{0,500}\)/g, '$1')
    .replace(/(?<=[\p{L}.,;)”"]{2}) ?\[(?:\^?\d{1,3}(?:[,–-] ?\d{1,3}){0,9}|citation needed|edit)\]/gu, '')
    .replace(/ \[\d{1,3}(?:[,–-] ?\d{1,3}){0,9}\](?= \p{Ll}{3})|(?<=\p{L}\W?\.)[[|][\d*]{1,2}[!)\]]/gu, '')
    .replace(/\$\$[^$]{0,2000}\$\$/g, GARBLED)
    .replace(/\$(?=\S)([^$]{0,200}?[^\s$])\$(?!\d)|\\\((.{1,200}?)\\\)/g, (_, a?: string, b?: string) =>
      plainMaths(a ?? b ?? ''),
    )
    .replace(/<\/?(?:b|i|u|em|strong|mark|span|font|sub|sup|a)(?: [^<>]{0,300})?>/gi, (tag, _at, all: string) =>
      all.includes('</') ? '' : tag,
    )
    .replace(/&(amp|lt|gt|quot|nbsp|#39);/g, (_, name: string) => ENTITIES[name] ?? '')
    .replace(/\*{2,3}|~~|`|==(?=\p{L})|(?<=\p{L})==|(?<!_)__(?!_)/gu, '')
    .replace(/(?<![\p{L}\p{N}*])\*(?=[^\s*])|(?<=[^\s*])\*(?![\p{L}\p{N}*])/gu, '')
    .replace(/(?<![\p{L}\p{N}_])_([^_]{1,200})_(?![\p{L}\p{N}_])/gu, '$1')
    .replace(/\\([*_#.()[\]|<>-])/g, '$1')
    .replace(
      /[\u{1f000}-\u{1faff}\u2600-\u263f\u2643-\u266c\u2670-\u2793\u23e9-\u23fa\u2b50\ue000-\uf8ff]|\ufe0f|\u200d/gu,
      '',
    )
    .replace(/(?<=\S)---(?=\S)/g, '—')
    .replace(/ {2,}/g, ' ')
    .trim();

const LEFTOVER =
  /\*\*|\[link\]|\[\[|\]\(|https?:|www\.|\\[a-z]{2,}|`|^#+ | \| .* \| |[-=]{4}|[_^]\{|\$\w+\$|\ufffd|<\/?(?:b|i|em|strong|br|p|div|span|img|script)\b[^>]*>/m;

/** Markup, an address or a broken formula. */
export const hasDebris = (text: string): boolean => LEFTOVER.test(text);
