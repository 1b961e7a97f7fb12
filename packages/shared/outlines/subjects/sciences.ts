import type { Entry } from './entry';

export const SCIENCES: Entry[] = [
  {
    title: 'General chemistry',
    survey: true,
    prefixes: 'chem chm ch cem chy chmy',
    alsoUnder: 'che',
    names: 'chemistry, chem, chemical principles',
    topics: `Atoms and the periodic table; Moles and stoichiometry; Reactions in solution; Chemical bonding;
      Molecular shape; Gases; Thermochemistry; Intermolecular forces; Reaction rates; Chemical equilibrium;
      Acids and bases; Electrochemistry`,
  },
  {
    title: 'Organic chemistry',
    alsoUnder: 'chem chm che ch cem chy orgo',
    names: 'organic chemistry, organic chem, orgo, ochem, organic',
    topics: `Structure and bonding; Functional groups and naming; Organic acids and bases; Alkanes and conformations;
      Stereochemistry; Substitution and elimination; Alkenes and alkynes; Alcohols and ethers;
      Aromatic compounds; Carbonyl chemistry; Spectroscopy`,
  },
  {
    title: 'Biochemistry',
    prefixes: 'bioc bch bchm biochem',
    alsoUnder: 'chem chm che bio biol bisc',
    names: 'biochemistry, biochem, biological chemistry',
    topics: `Water, pH and buffers; Amino acids and peptides; Protein structure; Enzymes and kinetics; Carbohydrates;
      Lipids and membranes; Nucleic acids; Glycolysis; The citric acid cycle; Oxidative phosphorylation;
      Regulation of metabolism`,
  },
  {
    title: 'General biology',
    survey: true,
    prefixes: 'bio biol bisc bsc bios biosci bi',
    names: 'biology, bio, life science, biological science',
    topics: `Molecules of life; Cell structure; Membranes and transport; Cellular respiration; Photosynthesis;
      Cell division; Inheritance; DNA and gene expression; Evolution; Diversity of life; Ecology`,
  },
  {
    title: 'Cell biology',
    prefixes: 'mcb mcdb csb',
    alsoUnder: 'bio biol bisc bios bsc',
    names: 'cell biology, cell bio, cellular biology, molecular biology, cells',
    topics: `Cells and organelles; Membrane structure; Membrane transport; DNA replication and repair;
      Transcription and translation; Protein sorting; Cell signalling; The cytoskeleton; The cell cycle;
      Cell death and cancer`,
  },
  {
    title: 'Genetics',
    prefixes: 'gene genet',
    alsoUnder: 'bio biol bisc bios bsc mcb',
    names: 'genetics, heredity',
    topics: `Mendelian inheritance; Meiosis and chromosomes; Extensions to Mendel; Linkage and mapping;
      DNA structure and replication; Gene expression; Gene regulation; Mutation and repair;
      Genetic technologies; Population genetics`,
  },
  {
    title: 'Ecology and evolution',
    prefixes: 'eeb ecol',
    alsoUnder: 'bio biol bisc bios bsc eco',
    names: 'ecology, evolution, evolutionary biology, biodiversity',
    topics: `Natural selection; Genetic drift and gene flow; Speciation; Phylogenies; Life histories;
      Population growth; Species interactions; Communities; Energy and nutrient cycles; Conservation`,
  },
  {
    title: 'Introductory physics',
    survey: true,
    prefixes: 'phys phy phyc phsx physics',
    alsoUnder: 'ph',
    names: 'physics, mechanics',
    topics: `Units and vectors; Kinematics; Newton's laws; Work and energy; Momentum and collisions;
      Rotational motion; Gravitation; Fluids; Oscillations; Waves and sound`,
  },
  {
    title: 'Electricity and magnetism',
    alsoUnder: 'phys phy phyc phsx physics ph ece',
    names: 'electricity, magnetism, electromagnetism, physics 2',
    topics: `Charge and Coulomb's law; Electric fields; Gauss's law; Electric potential; Capacitance;
      Current and resistance; Direct-current circuits; Magnetic fields; Induction; Electromagnetic waves`,
  },
  {
    title: 'Astronomy',
    survey: true,
    prefixes: 'ast astr astro',
    alsoUnder: 'phys phy',
    names: 'astronomy',
    topics: `The night sky; Orbits and gravity; Light and telescopes; The solar system; The Sun; Properties of stars;
      Stellar evolution; The Milky Way; Galaxies; Cosmology`,
  },
  {
    title: 'Geology',
    survey: true,
    prefixes: 'geol gly eas eps erth eosc',
    alsoUnder: 'geo',
    names: 'geology, earth science',
    topics: `Structure of the Earth; Plate tectonics; Minerals; Igneous rocks and volcanoes; Weathering and soils;
      Sedimentary rocks; Metamorphic rocks; Geological time; Earthquakes; Rivers, groundwater and glaciers`,
  },
  {
    title: 'Environmental science',
    survey: true,
    prefixes: 'env envs ensc evr envi',
    names: 'environmental science, environmental studies, sustainability',
    topics: `Ecosystems; Biodiversity; Human population; Soil and agriculture; Water resources; Air pollution;
      Climate change; Energy sources; Waste; Environmental policy`,
  },
  {
    title: 'Calculus',
    survey: true,
    prefixes: 'math maths mat mth ma calc',
    names: 'calculus, calc, math, maths, mathematics',
    topics: `Functions; Limits and continuity; The derivative; Rules of differentiation;
      Implicit differentiation and related rates; Curve sketching; Optimisation; The definite integral;
      The fundamental theorem of calculus; Integration by substitution`,
  },
  {
    title: 'Integral calculus and series',
    alsoUnder: 'math maths mat mth ma calc',
    names: 'calculus 2, calc 2, integral calculus',
    topics: `Integration by parts; Trigonometric integrals; Partial fractions; Improper integrals; Areas and volumes;
      Sequences; Series and convergence tests; Power and Taylor series; Parametric and polar curves`,
  },
  {
    title: 'Multivariable calculus',
    alsoUnder: 'math maths mat mth ma calc',
    names: 'multivariable calculus, multivariate calculus, vector calculus, calculus 3, calc 3',
    topics: `Vectors and geometry in space; Vector-valued functions; Partial derivatives; Gradients;
      Extrema and Lagrange multipliers; Multiple integrals; Line integrals; Surface integrals;
      The theorems of Green, Stokes and Gauss`,
  },
  {
    title: 'Algebra and precalculus',
    alsoUnder: 'math maths mat mth ma',
    names: 'college algebra, precalculus, pre calculus, precalc, trigonometry',
    topics: `Equations and inequalities; Functions and graphs; Linear and quadratic functions; Polynomials;
      Rational functions; Exponentials and logarithms; Trigonometric functions; Trigonometric identities;
      Systems of equations`,
  },
  {
    title: 'Linear algebra',
    alsoUnder: 'math maths mat mth ma',
    names: 'linear algebra, matrix algebra, matrices',
    topics: `Systems of linear equations; Matrix algebra; Determinants; Vector spaces; Basis and dimension;
      Linear transformations; Eigenvalues and eigenvectors; Diagonalisation; Orthogonality and least squares`,
  },
  {
    title: 'Differential equations',
    alsoUnder: 'math maths mat mth ma',
    names: 'differential equations, odes, diff eq',
    topics: `First-order equations; Modelling with differential equations; Second-order linear equations;
      Forced oscillations; Laplace transforms; Series solutions; Linear systems; Phase planes and stability;
      Numerical methods`,
  },
  {
    title: 'Discrete mathematics',
    alsoUnder: 'math maths mat mth ma cs csc csci comp cse',
    names: 'discrete mathematics, discrete math, discrete structures',
    topics: `Logic; Methods of proof; Sets and functions; Induction; Number theory; Counting; Recurrences; Relations;
      Graphs and trees`,
  },
  {
    title: 'Statistics',
    survey: true,
    prefixes: 'stat sta stt',
    alsoUnder: 'math maths mat mth ma psy psyc psych econ eco soc bus',
    names: 'statistics, stats, biostatistics, probability and statistics',
    topics: `Describing data; Sampling and study design; Probability; Random variables; The normal distribution;
      Sampling distributions; Confidence intervals; Hypothesis tests; Correlation and regression;
      Chi-squared tests; Analysis of variance`,
  },
];
