import { BLANK, rootsOf } from '../../gate/words';
import { rivalsFor } from '../knowledge/rivals';
import type { Knowledge } from '../knowledge/survey';
import { STRESS, type Mention } from '../knowledge/terms';
import { SENTENCE_END } from '../layout/lines';
import { verbAfterSubject } from '../prose/phrases';
import { candidate, conceptOf, mcq, unstopped, type Candidate, type Maker } from './candidate';
import { fixOf, stemOf } from './gaps';

const MOST_A_STATEMENT = 3;
/** Notes of this many statements can spare the questions whose wrong answers are less than tempting. */
const AMPLE = 60;
const TEMPTING = 2.6;
const UNCOUNTED = /(?:back|ation|ing|ment|energy|memory|tissue|storage|ence)$/;

/** "Who proposed…?" in place of "_____ proposed…", where the blank is the subject of a single clause. */
function asQuestion(stem: string, { term, statement, from, to }: Mention, options: readonly string[]): string {
  const predicate = /^(?:The |A\(n\) )?_+ (.*)$/.exec(stem)?.[1];
  const verb = statement.tokens[verbAfterSubject(statement.tokens, { from, to }) ?? -1]?.text;
  if (
    !predicate ||
    !verb ||
    /^\S+ not |^\w+n['’]t /.test(predicate) ||
    /[;:]|, (?:and|but|so|while|whereas) |\. /.test(predicate)
  )
    return stem;
  const heads = new Set(options.map((option) => option.split(' ').at(-1)?.toLowerCase()));
  const [head] = heads;
  const asker =
    term.kind === 'person'
      ? 'Who'
      : heads.size === 1 && term.kind === 'term'
        ? `Which ${UNCOUNTED.test(head ?? '') ? 'kind of ' : ''}${head}`
        : 'Which of these';
  return `${asker} ${unstopped(predicate)}?`;
}

/** How firmly the rest of the statement points to this one term. */
function pointednessOf(mention: Mention, stem: string, knowledge: Knowledge): number {
  const { statement, term, start, end } = mention;
  const [before, after] = [statement.text.slice(0, start), statement.text.slice(end)];
  const cues = rootsOf(stem.replace(BLANK, '')).length;
  const isSubjectOnly = knowledge.isEnglish
    ? verbAfterSubject(statement.tokens, mention) !== null
    : mention.from === 1 && SENTENCE_END.test(after) && statement.sentence.block.kind === 'text';
  if (cues < (isSubjectOnly && term.weight >= 2.8 ? 2 : 3)) return -Infinity;
  const isOneOfSeveral =
    /also (?:called|known as) (?:the )?$/.test(before) || /^, \w+, (?:and|or) |^, rather than/.test(after);
  if (knowledge.introduced.get(statement)?.includes(term))
    return isOneOfSeveral || term.mentions.length > 40 ? -0.5 : 2;
  const isExample = /(?:such as|including|like|e\.?g\.?,?|for example,?) [^.;]*$|\([^)]*$/.test(before);
  const isListed =
    (/(?:,| and| or) (?:the |an? )?$/.test(before) && mention.from > 2) ||
    /^(?:,? (?:and|or) (?!is|are|\w+s (?:the|an?) ))/.test(after);
  const isSubject = isSubjectOnly || (/^(?:During|In|At|Under) (?:the )?$/.test(before) && /^[, ]/.test(after));
  const isQualified =
    (statement.tokens[mention.from]?.isJoined && statement.tokens[mention.from - 1]?.role === 'adjective') ||
    /^ of /.test(after);
  const anchors = (knowledge.mentionsIn.get(statement) ?? []).filter(
    (other) => other.term !== term && other.term.weight >= 1.5,
  );
  const isCommonplace =
    term.mentions.length > Math.min(14, Math.max(isSubject ? 5 : 2, knowledge.statements.length * 0.12));
  const faults =
    (isExample ? 2 : 0) +
    (isListed ? 1 : 0) +
    (isQualified ? 0.7 : 0) +
    (cues < 5 ? 0.5 : 0) +
    (isCommonplace ? 1.5 : 0);
  return (
    (isSubject || /^, (?:in )?which /.test(after) ? 0.6 : 0) +
    (anchors.length || (isSubject && cues >= 4) ? 0.2 : -0.6) -
    faults
  );
}

function* questionsOn(mention: Mention, knowledge: Knowledge): Generator<Candidate | null> {
  const { statement, term, start, end } = mention;
  const surface = statement.text.slice(start, end);
  const key =
    start === 0 && term.text.charAt(0) !== surface.charAt(0) ? term.text.charAt(0) + surface.slice(1) : surface;
  const stem = stemOf({ statement, start, end, key });
  const pointedness = stem ? pointednessOf(mention, stem, knowledge) : -Infinity;
  if (!stem || pointedness < -2) return;
  const rivalry = rivalsFor(term, { cue: stem, statement, key, mustAgree: true }, knowledge);
  if (!rivalry) return;
  const { wrong, likeness } = rivalry;
  const isEveryday =
    knowledge.isEnglish && term.kind === 'term' && term.stress < STRESS.listed && !term.isRare && !key.includes(' ');
  const merit =
    Math.min(term.weight, 4) * 0.65 -
    (isEveryday || term.kind === 'place' ? 0.9 : 0) +
    likeness -
    Math.max(0, TEMPTING - likeness) * (knowledge.statements.length > AMPLE ? 1.5 : 0) +
    pointedness -
    statement.flaw;
  const concept = term.weight >= STRESS.bold ? term.text : conceptOf(statement, knowledge, term.text);
  const prompt = knowledge.isEnglish ? asQuestion(stem, mention, [key, ...wrong]) : stem;
  yield candidate(mcq(prompt, key, wrong), concept, [statement], merit);
  // A swapped term must make the sentence plainly false, so a fix needs a firm statement or true siblings.
  const isMarked = term.stress >= STRESS.bold || term.kind !== 'term';
  const least = pointedness === 2 ? 2.5 : pointedness >= 0.6 ? 3 : pointedness >= 0.2 && isMarked ? 3.4 : Infinity;
  if (knowledge.isEnglish && likeness >= least && term.kind !== 'place') {
    yield fixOf({ statement, start, end, key, wrong }, concept, merit - 0.1, knowledge);
  }
}

/** Asks for the key terms of each statement. */
export const termQuestions: Maker = function* (knowledge) {
  const entries = new Set(
    knowledge.descriptions.filter(({ source }) => source === 'entry').map(({ statement }) => statement),
  );
  const leading = new Set(knowledge.leading);
  for (const [statement, mentions] of knowledge.mentionsIn) {
    if (statement.flaw > 3 || entries.has(statement) || statement.sentence.block.kind === 'row') continue;
    const askable = mentions.filter(({ term, isWhole }) => isWhole && term.weight >= 0.8 && leading.has(term));
    for (const mention of askable.sort((a, b) => b.term.weight - a.term.weight).slice(0, MOST_A_STATEMENT)) {
      yield* questionsOn(mention, knowledge);
    }
    yield null;
  }
};
