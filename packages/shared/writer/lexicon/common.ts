import { numberless } from '../../gate/words';

const setOf = (words: string) => new Set(words.split(/\s+/).map(numberless));

/** Nouns that every subject uses and none teaches. */
export const PLAIN_NOUNS =
  setOf(`ability account act action activity addition advantage amount answer appearance approach
  area argument aspect attempt attention author back basis beginning benefit bit body book bottom case category cause
  centre center chance change chapter characteristic choice class combination component concept concern condition
  consequence context contrast country couple course data date day deal decade century degree description detail
  development difference direction disadvantage discussion effect effort element end era event evidence example exception
  experience explanation extent fact factor feature field figure form front function future goal group guy half hand
  help hour idea impact importance increase decrease individual information instance issue item job kind lack lecture
  length level life line list location lot majority manner material matter means measure member method middle minute
  moment month name nature need note number object one option order other others paper part past pattern people percent
  period person phase piece place point portion position possibility presence problem process product property purpose
  question range rate reason region relation relationship response rest result rise fall role rule scientist researcher
  second section sense series set shape side situation size solution sort source space stage start state step story
  structure student study stuff subject substance summary surface system table task technique term text thing time today
  top topic total type understanding unit use value variety version view way week whole word work world year something
  anything everything nothing someone anyone everyone definition pro con tip goal aim key def eg ie etc overview
  company firm customer consumer buyer shopper patient government economist sociologist psychologist historian artist
  child adult user worker supermarket opposite introduction fraction interest symptom treatment formula equation warning remember important reminder nb ex q a`);

/** Adjectives that pick out or judge a thing without being part of its name. */
export const PLAIN_ADJECTIVES = setOf(`able actual additional appropriate available bad basic best better big certain
  common complete considerable current different distinct early entire enormous essential excess excessive famous few
  final following former further general given good great greater high higher huge immense important individual initial
  key large larger largest last late later latter least less little low lower main major many more most much multiple
  necessary new next numerous old only original other overall own particular possible previous prominent real recent
  remaining same separate several significant similar simple single slight small smaller so-called special such tiny
  total typical unique usual various very whole first second third fourth rich older newer regular effective over softer harder steep natural repeated existing poor strong weak long
  any suitable immediate remarkable increased short serious modern`);

/** Verbs of academic prose that the tagger takes for nouns. */
export const VERBS = setOf(`absorb activate affect bind catalyse catalyze cause connect consist contain control convert
  define denote depend describe destroy detect determine digest emit enable encode excrete generate handle hold induce
  inhibit involve lack need maintain mediate occur oppose prevent produce protect provide reduce refer regulate represent
  require secrete stimulate suffer synthesise synthesize transmit keep dissolve shorten lengthen send translate monitor`);

/** Words whose opposite makes a statement false. The first of each pair means more. */
export const TRENDS = [
  ['increases', 'decreases', 'does not change', 'stabilises'],
  ['increase', 'decrease', 'not change', 'stabilise'],
  ['raises', 'lowers', 'does not change', 'stabilises'],
  ['increases', 'reduces', 'does not change', 'stabilises'],
  ['rises', 'falls', 'stays the same', 'fluctuates'],
] as const;
