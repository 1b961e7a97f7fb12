import type { Language } from '../../gate/language';
import { BLANK } from '../../gate/words';

/** The few words that the writer adds to the student's own. */
export type Phrasebook = {
  whichTerm: (description: string) => string;
  whichDescription: (term: string) => string;
  whichBelongs: (heading: string) => string;
  whatFollows: (step: string) => string;
  match: string;
  order: string;
  fix: string;
};

const BOOKS: Record<Language, Phrasebook> = {
  en: {
    whichTerm: (text) => `Which term fits this description: “${text}”?`,
    whichDescription: (term) => `Which best describes ${term}?`,
    whichBelongs: (heading) => `Which of these belongs under “${heading}”?`,
    whatFollows: (step) => `Which step comes straight after “${step}”?`,
    match: 'Match each one to its description.',
    order: 'Put these in order, from first to last.',
    fix: 'One part of this is wrong. Find it and fix it.',
  },
  de: {
    whichTerm: (text) => `Welcher Begriff passt zu „${text}“?`,
    whichDescription: (term) => `Was passt zu „${term}“?`,
    whichBelongs: (heading) => `Was gehört zu „${heading}“?`,
    whatFollows: (step) => `Was folgt direkt auf „${step}“?`,
    match: 'Ordne die Paare einander zu.',
    order: 'Bringe das in die richtige Reihenfolge.',
    fix: 'Ein Teil ist falsch. Finde und korrigiere ihn.',
  },
  fr: {
    whichTerm: (text) => `Quel terme correspond à « ${text} » ?`,
    whichDescription: (term) => `Quelle description correspond à « ${term} » ?`,
    whichBelongs: (heading) => `Quel élément relève de « ${heading} » ?`,
    whatFollows: (step) => `Quelle étape suit « ${step} » ?`,
    match: 'Associe les paires.',
    order: 'Remets les éléments dans le bon ordre.',
    fix: 'Une partie est fausse. Trouve-la et corrige-la.',
  },
  es: {
    whichTerm: (text) => `¿Qué término corresponde a «${text}»?`,
    whichDescription: (term) => `¿Qué descripción corresponde a «${term}»?`,
    whichBelongs: (heading) => `¿Cuál pertenece a «${heading}»?`,
    whatFollows: (step) => `¿Qué paso sigue a «${step}»?`,
    match: 'Une las parejas.',
    order: 'Ordena del primero al último.',
    fix: 'Una parte es falsa. Encuéntrala y corrígela.',
  },
  it: {
    whichTerm: (text) => `Quale termine corrisponde a «${text}»?`,
    whichDescription: (term) => `Quale descrizione corrisponde a «${term}»?`,
    whichBelongs: (heading) => `Quale rientra in «${heading}»?`,
    whatFollows: (step) => `Quale passo segue «${step}»?`,
    match: 'Abbina le coppie.',
    order: 'Metti in ordine.',
    fix: 'Una parte è sbagliata. Trovala e correggila.',
  },
  pt: {
    whichTerm: (text) => `Qual termo corresponde a “${text}”?`,
    whichDescription: (term) => `Qual descrição corresponde a “${term}”?`,
    whichBelongs: (heading) => `Qual pertence a “${heading}”?`,
    whatFollows: (step) => `Qual passo vem depois de “${step}”?`,
    match: 'Ligue os pares.',
    order: 'Coloque em ordem.',
    fix: 'Uma parte está errada. Encontre-a e corrija-a.',
  },
  nl: {
    whichTerm: (text) => `Welke term past bij “${text}”?`,
    whichDescription: (term) => `Wat past bij “${term}”?`,
    whichBelongs: (heading) => `Wat hoort bij “${heading}”?`,
    whatFollows: (step) => `Wat volgt op “${step}”?`,
    match: 'Zoek de paren bij elkaar.',
    order: 'Zet in de juiste volgorde.',
    fix: 'Een deel is fout. Zoek en verbeter het.',
  },
  zh: {
    whichTerm: (text) => `哪一项符合以下描述：“${text}”？`,
    whichDescription: (term) => `哪一项描述的是“${term}”？`,
    whichBelongs: (heading) => `哪一项属于“${heading}”？`,
    whatFollows: (step) => `“${step}”之后是哪一项？`,
    match: '请将名称与描述配对。',
    order: '请按顺序排列。',
    fix: '找出并改正错误的部分。',
  },
  other: {
    whichTerm: (text) => `${BLANK}: ${text}`,
    whichDescription: (term) => `${term}: ${BLANK}`,
    whichBelongs: (heading) => `${heading}: ${BLANK}`,
    whatFollows: (step) => `${step} → ${BLANK}`,
    match: '? ↔ ?',
    order: '1 → 2 → 3',
    fix: '✗ → ✓',
  },
};

export const phrasebookFor = (language: Language): Phrasebook => BOOKS[language];
