const FUNCTION_WORDS = {
  en: 'the of and to a an in is are was were be been being that which who whom whose what when where why how for with as by on at from it its this these those or but not no can could may might will would should must has have had do does did they their them there than then so such into also each if he she his her we our you your i about between through during while because both any all some other very',
  de: 'der die das den dem des ein eine einer eines einem einen und oder ist sind wird werden war von mit fur auf aus bei nach zu zum zur im in nicht auch sich als durch dass wenn man es wie welche welcher was hat haben uber',
  fr: 'le la les un une des du de et ou est sont dans pour par sur avec qui que quel quelle au aux ce cette ces il elle ils ne pas se son sa ses en plus l d qu a etre ont',
  es: 'el la los las un una unos de del y o es son en para por con que cual se su sus al como mas no lo este esta entre fue cuando a',
  it: 'il lo la gli le un una di del della dei delle e o sono in per con che quale si da dal nel nella al alla come non piu questo i a',
  pt: 'o a os as um uma de do da dos das e ou sao em no na nos para por com que qual se seu sua ao como mais nao foi pelo pela',
  nl: 'de het een en of is zijn van in op voor met die dat welke wat door aan als niet ook wordt worden bij uit naar te',
} as const;

/** 'other' is any language without a word list here. */
export type Language = keyof typeof FUNCTION_WORDS | 'zh' | 'other';

const LISTS = Object.entries(FUNCTION_WORDS).map(([language, words]) => ({
  language: language as Language,
  words: new Set(words.split(' ')),
}));
// Words of the other lists that mean something in English notes.
const ALSO_ENGLISH = new Set(['war', 'man', 'die', 'son', 'hat', 'door', 'van', 'pour', 'plus', 'den', 'os', 'met']);
const ALL = new Set(LISTS.flatMap(({ words }) => [...words]).filter((word) => !ALSO_ENGLISH.has(word)));

/** Takes a word as `wordsOf` gives it. */
export const isFunctionWord = (word: string): boolean => ALL.has(word);

/** Takes words as `wordsOf` gives them. Terse notes in Latin letters count as English. */
export function languageOf(words: readonly string[]): Language {
  const share = (script: RegExp) => words.filter((word) => script.test(word)).length / (words.length || 1);
  if (share(/^[\u3040-\u30ff]/) > 0.1) return 'other';
  if (share(/^[\u3400-\u9fff]/) > 0.3) return 'zh';
  if (share(/^[a-z\d]/) < 0.6) return 'other';
  const hits = LISTS.map((list) => ({ ...list, count: words.filter((word) => list.words.has(word)).length }));
  const best = hits.reduce((most, next) => (next.count > most.count ? next : most));
  if (words.length <= 30 || best.count >= words.length * 0.1) return best.language;
  if (share(/(?:ing|tion|ed|ly|ous|ness|ic|al|ine|ses)$|th|wh|^(?:of|and|to|by)$/) > 0.1) return 'en';
  return best.count < words.length * 0.06 ? 'other' : best.language;
}
