import type { Entry } from './entry';

export const HEALTH: Entry[] = [
  {
    title: 'Anatomy and physiology',
    survey: true,
    prefixes: 'anat ana anp',
    alsoUnder: 'bio biol bisc bsc kin',
    names: 'anatomy, anatomy and physiology, a p',
    topics: `Body organisation and homeostasis; Cells and tissues; The skin; The skeletal system;
      The muscular system; The nervous system; The endocrine system; The cardiovascular system;
      The respiratory system; The digestive system; The urinary system; The reproductive system`,
  },
  {
    title: 'Human physiology',
    survey: true,
    prefixes: 'psl phgy phsl physio',
    alsoUnder: 'phy phys bio biol bisc bsc kin',
    names: 'physiology, human physiology',
    topics: `Homeostasis; Membrane potentials; Nerves and synapses; The senses; Muscle; Hormones;
      The heart and circulation; Breathing and gas exchange; The kidneys; Digestion and metabolism`,
  },
  {
    title: 'Microbiology',
    survey: true,
    prefixes: 'micr mic mbio micro mimm',
    alsoUnder: 'bio biol bisc bsc mcb',
    names: 'microbiology',
    topics: `Microbial cell structure; Microbial growth; Microbial metabolism; Microbial genetics; Viruses;
      Controlling microbes; Antimicrobial drugs; Infection and disease; Immunity; Epidemiology`,
  },
  {
    title: 'Nutrition',
    survey: true,
    prefixes: 'nutr ntr nfs nut hun',
    names: 'nutrition, human nutrition',
    topics: `Dietary guidelines; Digestion and absorption; Carbohydrates; Fats; Proteins; Vitamins;
      Water and minerals; Energy balance; Nutrition through life; Food safety`,
  },
  {
    title: 'Pharmacology',
    survey: true,
    prefixes: 'phar pharm pcl phrm',
    alsoUnder: 'nurs nur',
    names: 'pharmacology',
    topics: `Pharmacokinetics; Pharmacodynamics; Adverse effects and interactions; Autonomic drugs;
      Cardiovascular drugs; Drugs for the central nervous system; Pain and inflammation; Antimicrobial drugs;
      Endocrine drugs`,
  },
  {
    title: 'Fundamentals of nursing',
    survey: true,
    prefixes: 'nurs nur nrsg nsg',
    names: 'nursing',
    topics: `The nursing process; Ethics and law; Communication and records; Vital signs; Health assessment;
      Infection control; Safety and mobility; Giving medicines; Wound care; Fluids and nutrition`,
  },
  {
    title: 'Public health',
    survey: true,
    prefixes: 'pubh pbhl hlth hsc',
    alsoUnder: 'ph',
    names: 'public health, population health, health science',
    topics: `Determinants of health; Measuring disease; Study designs; Infectious disease; Chronic disease;
      Environmental health; Health promotion; Health systems and policy; Global health`,
  },
  {
    title: 'Kinesiology',
    survey: true,
    prefixes: 'kin kine knes exsc kpe',
    names: 'kinesiology, exercise science, sport science',
    topics: `Functional anatomy; Biomechanics; Energy systems; Responses to exercise; Motor control and learning;
      Principles of training; Sport psychology; Physical activity and health`,
  },
  {
    title: 'Neuroscience',
    survey: true,
    prefixes: 'neur nsci neuro nro',
    alsoUnder: 'psy psyc psych bio biol',
    names: 'neuroscience, neurobiology, brain and behaviour, brain and behavior',
    topics: `Neurons and glia; Action potentials; Synapses and neurotransmitters; Brain anatomy; Sensory systems;
      Motor systems; Sleep and emotion; Learning and memory; Brain disorders`,
  },
];
