import type { Entry } from './entry';

export const ENGINEERING: Entry[] = [
  {
    title: 'Introduction to programming',
    survey: true,
    prefixes: 'cs csc csci comp cse cmpt cpsc cmsc cis cosc cop compsci eecs',
    names: 'programming, computer science, computer programming, computing, coding, python, java',
    topics: `Variables and types; Expressions; Conditionals; Loops; Functions; Strings; Lists and dictionaries;
      Files; Testing and debugging; Classes and objects; Recursion`,
  },
  {
    title: 'Data structures and algorithms',
    alsoUnder: 'cs csc csci comp cse cmpt cpsc cmsc cis cosc cop compsci eecs',
    names: 'data structures, algorithms',
    topics: `Complexity analysis; Arrays and linked lists; Stacks and queues; Recursion; Sorting; Hash tables;
      Search trees; Heaps; Graph algorithms; Greedy algorithms; Dynamic programming`,
  },
  {
    title: 'Computer organisation',
    alsoUnder: 'cs csc csci comp cse cmpt cpsc cmsc cis cosc compsci eecs ece',
    names: 'computer organisation, computer organization, computer architecture, computer systems',
    topics: `Number representation; Logic circuits; Instruction sets; Assembly language; The processor datapath;
      Pipelining; Caches; Virtual memory; Input and output`,
  },
  {
    title: 'Operating systems',
    alsoUnder: 'cs csc csci comp cse cmpt cpsc cmsc cis cosc cop compsci eecs ece',
    names: 'operating systems',
    topics: `Kernels and system calls; Processes; Threads; Scheduling; Synchronisation; Deadlock; Memory management;
      Virtual memory; File systems; Protection`,
  },
  {
    title: 'Databases',
    alsoUnder: 'cs csc csci comp cse cmpt cpsc cmsc cis cosc cop compsci eecs info',
    names: 'databases, sql',
    topics: `The relational model; Entity-relationship design; Relational algebra; SQL; Constraints; Normalisation;
      Indexes; Query processing; Transactions`,
  },
  {
    title: 'Computer networks',
    alsoUnder: 'cs csc csci comp cse cmpt cpsc cmsc cis cosc compsci eecs ece',
    names: 'computer networks, computer networking, networking',
    topics: `Layers and protocols; The application layer; The transport layer; Congestion control; IP addressing;
      Routing; The link layer; Wireless networks; Network security`,
  },
  {
    title: 'Electric circuits',
    survey: true,
    prefixes: 'ece ee elec eee elen',
    alsoUnder: 'eng engr eecs',
    names: 'circuits, circuit analysis, electrical engineering',
    topics: `Voltage, current and power; Ohm's and Kirchhoff's laws; Nodal and mesh analysis; Equivalent circuits;
      Operational amplifiers; Capacitors and inductors; Transient response; Phasors;
      Alternating-current power; Filters`,
  },
  {
    title: 'Digital logic',
    alsoUnder: 'ece ee elec eee elen eng engr eecs cs csc cse',
    names: 'digital logic, digital systems, digital design, logic design',
    topics: `Number systems; Boolean algebra; Logic gates; Karnaugh maps; Combinational circuits;
      Latches and flip-flops; Registers and counters; Finite state machines; Memory`,
  },
  {
    title: 'Statics',
    survey: true,
    prefixes: 'civ ce cive civl cee mech me mae mie',
    alsoUnder: 'eng engr egr',
    names: 'statics, engineering mechanics',
    topics: `Force vectors; Equilibrium of a particle; Moments and couples; Equilibrium of rigid bodies; Trusses;
      Frames and machines; Internal forces; Friction; Centroids; Moments of inertia`,
  },
  {
    title: 'Dynamics',
    alsoUnder: 'civ ce cive civl cee mech me mae mie eng engr egr',
    names: 'engineering dynamics, dynamics',
    topics: `Kinematics of particles; Force and acceleration; Work and energy; Impulse and momentum; Impact;
      Kinematics of rigid bodies; Kinetics of rigid bodies; Vibrations`,
  },
  {
    title: 'Mechanics of materials',
    alsoUnder: 'civ ce cive civl cee mech me mae mie eng engr egr',
    names: 'mechanics of materials, strength of materials, solid mechanics, mechanics of solids',
    topics: `Stress and strain; Material properties; Axial loading; Torsion; Bending; Shear in beams;
      Stress transformation; Beam deflection; Buckling`,
  },
  {
    title: 'Thermodynamics',
    alsoUnder: 'mech me mae mie che chbe eng engr egr phys phy',
    names: 'thermodynamics, thermo',
    topics: `Systems and properties; Pure substances; Work and heat; The first law; Control volumes; The second law;
      Entropy; Power cycles; Refrigeration cycles`,
  },
  {
    title: 'Fluid mechanics',
    alsoUnder: 'mech me mae mie che chbe civ ce cive cee eng engr egr',
    names: 'fluid mechanics, fluid dynamics, fluids',
    topics: `Fluid properties; Fluid statics; Flow kinematics; Bernoulli's equation; Control volume analysis;
      Dimensional analysis; Pipe flow; Boundary layers; Drag and lift`,
  },
  {
    title: 'Materials science',
    survey: true,
    prefixes: 'mse mats matsci',
    alsoUnder: 'eng engr egr mech me mat',
    names: 'materials science, engineering materials',
    topics: `Atomic bonding; Crystal structures; Defects; Diffusion; Mechanical properties; Fracture and fatigue;
      Phase diagrams; Metals and alloys; Ceramics; Polymers and composites`,
  },
  {
    title: 'Introduction to engineering',
    survey: true,
    prefixes: 'engr egr engg enge',
    alsoUnder: 'eng',
    names: 'engineering, engineering design',
    topics: `The design process; Requirements and constraints; Units and estimation; Technical drawing;
      Modelling and prototyping; Analysing data; Teamwork and project planning; Technical communication;
      Ethics and safety`,
  },
];
