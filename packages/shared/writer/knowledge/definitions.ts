import type { Language } from '../../gate/language';
import type { Statement } from '../prose/statements';
import { nounPhrasesOf, textOf } from '../prose/phrases';
import { isName } from './entries';

/** A term that a sentence introduces. `meaning` is null where the sentence cannot be cut down to one. */
export type Definition = { name: string; aliases: string[]; meaning: string | null; isLoose?: boolean };

const NAMING =
  /\b(?:called|known as|termed|referred to as|named|the (?:term|word)|calls? (?:this|it|these|them)|calls? the [\w ]{10,80}(?= the)|slogan) (?:the |an? )?/g;
const DEFINING =
  /^(?:(?:The|An?) )?([^,;:()]{2,45}?)(?: of an? \w+| \(([^()]{1,40})\)|, (?:or|also called|also known as|also referred to(?: as)?) (?:the |an? )?([^,]{2,40}),|, such as [^,]{2,40},)? (?:(?:is|are) defined as|(?:occurs?|happens?|develops?|arises?)(?= when)|(?:describes|is about)(?= (?:what|how))|refers? to|involves(?= \w+ing)|means(?! that)|(?:is|are|was|were)(?= (?:an?|the(?! (?:most|least)\b)|any|when|(?:\w+ )?\w+s (?:that|which|where)|\w+(?<!ed|ly) \w+ that)\b)) (.{12,})$/;
const APPOSED = /^(?:(?:The|An?) )?([^,;:()]{2,40}), (an? [^,]{12,}),/;
const GLOSS = /^, ((?:an?|the) (?:[\w-]+ ){1,3}(?:that|which|to) [^,]{8,})[,.]/;
const NAMED_LAST =
  /^((?:An?|The|What|\w+ing) [^;]{12,}?),? (?:is|are) (?:called|known as|termed|referred to as) (?:the |an? )?[^,;]{2,45}$/;

const NAMED_AFTER =
  /^((?:An?|The|One) [^,;]*\b(?:that|where|which|who|above|below|between)\b[^,;]{6,}) (?:is|are) (?:the|an?) ([\w-]+(?: [\w-]+)?)\.$/;

const FOREIGN_SUBJECT =
  /^(?:(?:der|die|das|eine?|le|la|les|une?|el|los|las|una|il|lo|gli|i|o|a|os|as|uma?|de|het|een) |l['’])(\S{3,}(?: (?:de|du|di|do|da) \S+| \S+(?:al|ale|ic[ao]s?|ique|iv[ao]|aire|ar))?) (.{15,})$/i;
const FOREIGN_COPULA = / (?:ist|sind|meint|umfasst|bezeichnet|est|sont|désigne|es|son|è|sono|é|são|is|zijn|—) /;
const FOREIGN_NAMING =
  /\b(?:se llaman?|se denominan?|s['’]appelle|appelée?s?|si chiama|chama-se|nennt man(?: auch)?|spricht man(?: auch)? von|bezeichnet man als|heißt|noemen we) (?:(?:el|la|le|les|il|un[ea]?|uma?|eine?) )?([^,.;]{3,35})[.,]?$/i;

function foreignDefinitions({ text }: Statement, language: Language): Definition[] {
  const named = FOREIGN_NAMING.exec(text)?.[1] ?? /称为([^，。、]{2,8})。/.exec(text)?.[1];
  if (named) return [{ name: named, aliases: [], meaning: null }];
  const subject = FOREIGN_SUBJECT.exec(text)?.[1] ?? /^(\S+(?: \S+)?) — /.exec(text)?.[1];
  const isNoun = subject !== undefined && (language !== 'de' || /^\p{Lu}\S+$/u.test(subject));
  const isLoose = !FOREIGN_COPULA.test(text);
  return isNoun ? [{ name: subject, aliases: [], meaning: null, isLoose }] : [];
}

function namedIn({ text, tokens }: Statement): Definition[] {
  const phrases = nounPhrasesOf(tokens);
  return [...text.matchAll(NAMING)].flatMap(({ 0: cue, index }) => {
    const rest = text.slice(index + cue.length);
    const first = tokens.findIndex(({ start }) => start >= index + cue.length);
    const phrase = phrases.find(({ from, to }) => from <= first + 1 && to >= first);
    const closed =
      /^[“"]([^”"]{3,45}?)[.,]?[”"]|^((?:[\p{L}\d-]+ (?:of )?)??[\p{L}\d-]+)(?=[.,;:]| \(| to (?:refer|describe|mean)|$)/u.exec(
        rest,
      );
    const name = closed?.[1] ?? closed?.[2] ?? (phrase && textOf(text, tokens, { from: first, to: phrase.to }));
    if (!name || rest.startsWith(`${name} of `) || /^(?:for|to|on|upon|after|by|in|it|this)\b/.test(name)) return [];
    const alias = /^(?:,? or (?:the |an? )?([\w -]{3,35})[,.]| \(([^()]{2,30})\))/.exec(rest.slice(name.length));
    const meaning =
      NAMED_LAST.exec(text)?.[1] ??
      /^ (?:to refer to|to describe|to mean|for) (.{12,})/.exec(rest.slice(name.length))?.[1] ??
      null;
    return [{ name, aliases: alias ? [alias[1] ?? alias[2] ?? ''] : [], meaning }];
  });
}

/** "…lysozyme, an enzyme that…" */
function glossedIn({ text, tokens }: Statement): Definition[] {
  return nounPhrasesOf(tokens).flatMap((phrase) => {
    const meaning = GLOSS.exec(text.slice(tokens[phrase.to]?.end))?.[1];
    const isCandidate = phrase.to > phrase.from || tokens[phrase.to]?.isRare;
    const opensWithPhrase =
      tokens[0]?.role === 'link' || /^\w+ing (?:an?|the) [^,]*$/.test(text.slice(0, tokens[phrase.to]?.end));
    return meaning && isCandidate && !opensWithPhrase
      ? [{ name: textOf(text, tokens, phrase), aliases: [], meaning }]
      : [];
  });
}

export function definitionsIn(statement: Statement, language: Language): Definition[] {
  if (language !== 'en') return foreignDefinitions(statement, language).filter(({ name }) => isName(name));
  const { text, tokens } = statement;
  const named = [...namedIn(statement), ...glossedIn(statement)].filter(({ name }) => isName(name));
  const [, described, last] = NAMED_AFTER.exec(text) ?? [];
  if (described && last && isName(last) && tokens.at(-1)?.role === 'noun')
    return [{ name: last, aliases: [], meaning: described }];
  const defining = DEFINING.exec(text);
  const apposed = APPOSED.exec(text);
  const name = (defining ?? apposed)?.[1];
  if (!name || !isName(name) || statement.flaw === Infinity) return named;
  const start = text.indexOf(name);
  const inside = tokens.filter((token) => token.start >= start && token.end <= start + name.length);
  const isPhrase =
    inside.length === 1
      ? /^(?:noun|verb)$/.test(inside[0]?.role ?? '')
      : inside.every(({ role }) => role === 'noun' || role === 'adjective') && inside.at(-1)?.role === 'noun';
  if (!isPhrase || (!defining && inside.some(({ tags }) => tags.has('Date')))) return named;
  const aliases = [defining?.[2] ?? defining?.[3] ?? []].flat();
  return [...named, { name, aliases, meaning: defining?.[4] ?? apposed?.[2] ?? null }];
}
