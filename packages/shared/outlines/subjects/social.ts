import type { Entry } from './entry';

export const SOCIAL: Entry[] = [
  {
    title: 'Introduction to psychology',
    survey: true,
    prefixes: 'psy psyc psych psyo',
    names: 'psychology, psych',
    topics: `Research methods; Brain and behaviour; Sensation and perception; Consciousness; Learning; Memory;
      Thinking and intelligence; Development; Motivation and emotion; Personality; Social psychology;
      Disorders and treatment`,
  },
  {
    title: 'Developmental psychology',
    alsoUnder: 'psy psyc psych psyo hdfs',
    names: 'developmental psychology, child development, human development, lifespan',
    topics: `Theories of development; Prenatal development; Infancy; Cognitive development; Language development;
      Attachment; Moral and social development; Adolescence; Adulthood and ageing`,
  },
  {
    title: 'Social psychology',
    alsoUnder: 'psy psyc psych psyo soc soci',
    names: 'social psychology, social psych',
    topics: `The self; Social cognition; Attribution; Attitudes and persuasion; Conformity and obedience; Groups;
      Prejudice; Aggression; Helping; Attraction`,
  },
  {
    title: 'Cognitive psychology',
    prefixes: 'cogs',
    alsoUnder: 'psy psyc psych psyo',
    names: 'cognitive psychology, cognition, cognitive science',
    topics: `Perception; Attention; Working memory; Long-term memory; Concepts and categories; Mental imagery;
      Language; Problem solving; Reasoning and decisions`,
  },
  {
    title: 'Microeconomics',
    survey: true,
    prefixes: 'econ eco ecn ec',
    names: 'microeconomics, micro economics, economics, econ',
    topics: `Scarcity and opportunity cost; Supply and demand; Elasticity; Consumer choice; Production and costs;
      Perfect competition; Monopoly; Oligopoly and game theory; Labour markets; Externalities and public goods`,
  },
  {
    title: 'Macroeconomics',
    alsoUnder: 'econ eco ecn ec',
    names: 'macroeconomics, macro',
    topics: `Measuring output; Inflation; Unemployment; Economic growth; Saving and investment;
      Aggregate demand and supply; Money and banking; Monetary policy; Fiscal policy; Trade and exchange rates`,
  },
  {
    title: 'Introduction to sociology',
    survey: true,
    prefixes: 'soc soci socy sociol',
    names: 'sociology',
    topics: `Sociological perspectives; Research methods; Culture; Socialisation; Groups and organisations; Deviance;
      Class and inequality; Race and ethnicity; Gender; Social institutions; Social change`,
  },
  {
    title: 'Political science',
    survey: true,
    prefixes: 'pol pols poli posc polsci gov govt',
    names: 'political science, politics, government',
    topics: `Power and the state; Ideologies; Democracy and authoritarianism; Constitutions;
      Legislatures and executives; Courts; Elections and parties; Interest groups and the media; Public policy`,
  },
  {
    title: 'International relations',
    prefixes: 'ir intr inr',
    alsoUnder: 'pol pols poli posc polsci gov govt',
    names: 'international relations, world politics, global politics, international politics',
    topics: `The state system; Realism; Liberalism; Constructivism; War and security; International organisations;
      International law; Trade and finance; Human rights`,
  },
  {
    title: 'Anthropology',
    survey: true,
    prefixes: 'anth ant anthro',
    names: 'anthropology, cultural anthropology',
    topics: `Culture; Fieldwork; Human evolution; Archaeology; Language; Kinship and marriage;
      Subsistence and exchange; Political organisation; Religion and ritual`,
  },
  {
    title: 'Human geography',
    survey: true,
    prefixes: 'geog ggr',
    alsoUnder: 'geo',
    names: 'geography, human geography',
    topics: `Maps, place and scale; Population; Migration; Culture and identity; Political geography; Agriculture;
      Industry and development; Cities; Globalisation`,
  },
  {
    title: 'Financial accounting',
    survey: true,
    prefixes: 'acct acc actg acg accy',
    alsoUnder: 'bus',
    names: 'accounting, financial accounting',
    topics: `The accounting equation; Recording transactions; Adjusting entries; Financial statements; Inventory;
      Cash and receivables; Long-term assets; Liabilities; Equity; Cash flow statements`,
  },
  {
    title: 'Finance',
    survey: true,
    prefixes: 'fin fina fnce',
    alsoUnder: 'bus',
    names: 'finance, corporate finance, financial management',
    topics: `Financial statements and ratios; The time value of money; Bonds; Shares; Risk and return;
      Capital budgeting; The cost of capital; Capital structure; Working capital`,
  },
  {
    title: 'Marketing',
    survey: true,
    prefixes: 'mkt mktg mark',
    alsoUnder: 'bus',
    names: 'marketing',
    topics: `Marketing strategy; Market research; Consumer behaviour; Segmentation and positioning;
      Products and brands; Pricing; Distribution; Promotion; Digital marketing`,
  },
  {
    title: 'Management',
    survey: true,
    prefixes: 'mgt mgmt bus busi',
    names: 'management, business, business management',
    topics: `Managers and organisations; The business environment; Ethics and responsibility; Planning and strategy;
      Decision making; Organisational structure; Human resources; Motivation; Leadership and teams; Control`,
  },
  {
    title: 'Introduction to law',
    survey: true,
    prefixes: 'law laws lgst',
    names: 'law, legal studies, legal system',
    topics: `Sources of law; Courts and precedent; Interpreting statutes; Legal reasoning; Constitutional law;
      Criminal law; Contracts; Torts; Property`,
  },
  {
    title: 'Contract law',
    alsoUnder: 'law laws',
    names: 'contract law, law of contract, contracts',
    topics: `Offer and acceptance; Consideration; Intention and capacity; Terms; Exclusion clauses;
      Misrepresentation and mistake; Duress and undue influence; Privity; Breach and frustration; Remedies`,
  },
  {
    title: 'Criminology',
    survey: true,
    prefixes: 'crim cj crj ccj',
    alsoUnder: 'soc soci',
    names: 'criminology, criminal justice',
    topics: `Defining and measuring crime; Classical theories; Biological and psychological theories;
      Sociological theories; Victims; Types of crime; Policing; Courts and sentencing;
      Prisons and rehabilitation`,
  },
];
