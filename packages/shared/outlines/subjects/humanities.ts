import type { Entry } from './entry';

export const HUMANITIES: Entry[] = [
  {
    title: 'Academic writing',
    survey: true,
    prefixes: 'engl writ wrt enc wri',
    alsoUnder: 'eng',
    names: 'writing, composition, rhetoric, english',
    topics: `Audience and purpose; Critical reading; Thesis statements; Paragraphs and structure;
      Argument and evidence; Finding sources; Quoting and citing; Style and grammar; Revision`,
  },
  {
    title: 'Introduction to literature',
    survey: true,
    prefixes: 'lit litr enlt',
    alsoUnder: 'engl eng',
    names: 'literature, english literature, literary studies',
    topics: `Close reading; Plot and structure; Character and point of view; Setting, symbol and theme;
      Poetic form and metre; Figurative language; Drama; Genres and periods; Critical approaches`,
  },
  {
    title: 'World history',
    survey: true,
    prefixes: 'hist his hst hi',
    names: 'history, world history, global history',
    topics: `Early civilisations; Classical empires; World religions; Medieval societies and trade;
      Exploration and conquest; Revolutions; Industrialisation; Imperialism; The world wars;
      The Cold War and decolonisation`,
  },
  {
    title: 'United States history',
    survey: true,
    prefixes: 'amh',
    alsoUnder: 'hist his hst hi',
    names: 'us history, u s history, american history, united states history, history of the united states',
    topics: `Colonial America; The Revolution; The Constitution and early republic; Expansion and slavery;
      Civil War and Reconstruction; Industrialisation; The Progressive Era; Depression and New Deal;
      The world wars; The Cold War; Civil rights`,
  },
  {
    title: 'European history',
    survey: true,
    prefixes: 'euh',
    alsoUnder: 'hist his hst hi',
    names:
      'european history, history of europe, modern europe, western civilisation, western civilization, western civ',
    topics: `Greece and Rome; The Middle Ages; The Renaissance; The Reformation;
      The Scientific Revolution and Enlightenment; The French Revolution; The Industrial Revolution;
      Nationalism and empire; The world wars; Europe since 1945`,
  },
  {
    title: 'Introduction to philosophy',
    survey: true,
    prefixes: 'phil phl phi',
    names: 'philosophy',
    topics: `Arguments; Knowledge and scepticism; Mind and body; Personal identity; Free will; The existence of God;
      Moral theories; Justice and the state`,
  },
  {
    title: 'Ethics',
    survey: true,
    prefixes: 'eth',
    alsoUnder: 'phil phl phi',
    names: 'ethics, moral philosophy',
    topics: `Moral reasoning; Relativism and objectivity; Egoism; Utilitarianism; Kantian ethics; Virtue ethics;
      Social contract theory; The ethics of care; Applied ethics`,
  },
  {
    title: 'Logic',
    survey: true,
    alsoUnder: 'phil phl phi',
    names: 'logic, symbolic logic, formal logic, critical thinking',
    topics: `Arguments and validity; Informal fallacies; Categorical logic; Propositional logic; Truth tables;
      Natural deduction; Predicate logic; Inductive reasoning`,
  },
  {
    title: 'Art history',
    survey: true,
    prefixes: 'arth arh fah ahis',
    alsoUnder: 'art hist his',
    names: 'art history, history of art',
    topics: `Looking at art; Ancient art; Greek and Roman art; Medieval art; Art of Asia, Africa and the Americas;
      The Renaissance; Baroque art; Romanticism and Realism; Impressionism; Modern and contemporary art`,
  },
  {
    title: 'Music theory',
    survey: true,
    prefixes: 'mus musc musi',
    names: 'music theory, music, harmony',
    topics: `Pitch and notation; Rhythm and metre; Scales and keys; Intervals; Triads and seventh chords;
      Voice leading; Cadences; Harmonic progressions; Musical form`,
  },
  {
    title: 'Linguistics',
    survey: true,
    prefixes: 'ling lin',
    names: 'linguistics',
    topics: `What language is; Phonetics; Phonology; Morphology; Syntax; Semantics; Pragmatics; Language and society;
      Language change; Language acquisition`,
  },
  {
    title: 'World religions',
    survey: true,
    prefixes: 'rel reli rlg relg rels',
    names: 'religion, religious studies, world religions',
    topics: `Studying religion; Indigenous traditions; Hinduism; Buddhism; Sikhism and Jainism;
      Confucianism and Daoism; Judaism; Christianity; Islam`,
  },
];
