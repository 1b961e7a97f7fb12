import { fold, UNSPACED } from '../../gate/words';
import type { Statement } from '../prose/statements';
import type { Span } from '../prose/phrases';

export type Kind = 'term' | 'person' | 'place' | 'name';

/** Something that the notes name. */
export type Term = {
  key: string;
  /** As it would be written in mid-sentence. */
  text: string;
  kind: Kind;
  isPlural: boolean;
  isRare: boolean;
  /** Used without an article or plural, as processes and substances are. */
  isBare: boolean;
  /** The bare name of a class whose members the notes also name. */
  isClass: boolean;
  /** How strongly the author marked it: by defining it, by a heading, in bold. */
  stress: number;
  /** How much it is worth asking about. */
  weight: number;
  mentions: Mention[];
  /** The lists, tables and sentences in which it stands beside its like. */
  groups: Set<string>;
  /** The words seen just before and after it. */
  neighbours: Set<string>;
  /** The keys of its other names, and of the terms that it is a kind of. */
  kin: Set<string>;
};

export type Mention = Span & {
  term: Term;
  statement: Statement;
  start: number;
  end: number;
  /** False where it is only a piece of a longer phrase. */
  isWhole: boolean;
};

export const STRESS = { defined: 3, heading: 2, bold: 2, listed: 1.2, subject: 0.8, none: 0 };

export const looksPlural = (text: string): boolean =>
  /(?:[^sui'’]s|ae|mata|chondria|bacteria|fungi|alveoli|bronchi|people)$/.test(text.replace(/ of .*/, '')) &&
  !/ics$/.test(text);

export function newTerm(text: string, kind: Kind = 'term'): Term {
  const term = {
    key: fold(text),
    text,
    kind,
    isPlural: looksPlural(text),
    isRare: false,
    isBare: false,
    isClass: false,
    stress: 0,
    weight: 0,
  };
  return { ...term, mentions: [], groups: new Set(), neighbours: new Set(), kin: new Set() };
}

/** The terms of one material, by their folded text. */
export class Glossary {
  readonly terms = new Map<string, Term>();
  private readonly openings = new Set<string>();

  add(name: string, stress: number, group?: string): Term {
    const fresh = newTerm(name.replace(/^(?:the |an? (?=\S{2}))/i, ''));
    const term = this.terms.get(fresh.key) ?? fresh;
    this.terms.set(term.key, term);
    this.openings.add(term.key.split(' ')[0] ?? '');
    term.stress = Math.max(term.stress, stress);
    if (group) term.groups.add(group);
    return term;
  }

  addAliases(term: Term, aliases: readonly string[]): void {
    for (const alias of aliases) {
      const other = this.add(alias, STRESS.none);
      term.kin.add(other.key);
      other.kin.add(term.key);
    }
  }

  /** The longest term that starts at each place. */
  find(statement: Statement): Omit<Mention, 'isWhole'>[] {
    const { text, tokens } = statement;
    if (UNSPACED.test(text)) return this.findUnspaced(statement);
    const found: Omit<Mention, 'isWhole'>[] = [];
    const keys = tokens.map((token) => fold(token.text));
    for (let from = 0; from < tokens.length; from++) {
      if (!this.openings.has(keys[from]?.split(' ')[0] ?? '')) continue;
      for (let to = Math.min(from + 6, tokens.length - 1); to >= from; to--) {
        const term = this.terms.get(keys.slice(from, to + 1).join(' '));
        const [start = 0, end = 0] = [tokens[from]?.start, tokens[to]?.end];
        if (!term || /[,;:()]/.test(text.slice(start, end))) continue;
        found.push({ term, statement, from, to, start, end });
        from = to;
        break;
      }
    }
    return found;
  }

  private findUnspaced(statement: Statement): Omit<Mention, 'isWhole'>[] {
    const found: Omit<Mention, 'isWhole'>[] = [];
    for (const term of this.terms.values()) {
      const start = term.stress ? statement.text.indexOf(term.text) : -1;
      const end = start + term.text.length;
      const isCut = /\w\w/.test(statement.text.slice(Math.max(0, start - 1), start + 1)) && start > 0;
      if (start >= 0 && !isCut) found.push({ term, statement, from: -1, to: -1, start, end });
    }
    return found;
  }
}
