import { groupBy } from '../../basics';
import { fold } from '../../gate/words';

// Things that courses teach side by side, so that each is a tempting wrong answer for the others.
// No member of a line is a kind, a part or another name of a second member.
const THINGS = `nucleus,mitochondrion,ribosome,lysosome,Golgi apparatus,endoplasmic reticulum,chloroplast,vacuole,centrosome
mitochondria,ribosomes,lysosomes,chloroplasts,vacuoles,centrioles,peroxisomes
cell wall,cell membrane,nuclear envelope,cytoskeleton,cytoplasm
stroma,thylakoid membrane,cytosol,outer membrane,mitochondrial matrix
prophase,metaphase,anaphase,telophase,interphase
mitosis,meiosis,binary fission,cytokinesis,fertilisation
photosynthesis,respiration,transpiration,fermentation,digestion,excretion
glycolysis,Krebs cycle,Calvin cycle,electron transport chain,urea cycle
transcription,translation,replication,splicing,mutation
diffusion,osmosis,active transport,endocytosis,exocytosis
proteins,lipids,carbohydrates,nucleic acids,vitamins
amino acids,fatty acids,nucleotides,monosaccharides
glucose,sucrose,starch,cellulose,glycogen,lactose
ATP,NADPH,ADP,NADH,FAD
DNA,mRNA,tRNA,rRNA
adenine,thymine,guanine,cytosine,uracil
chlorophyll,haemoglobin,carotene,melanin,keratin
amylase,pepsin,lipase,trypsin,catalase,rubisco
helicase,DNA polymerase,ligase,primase,RNA polymerase
xylem,phloem,epidermis,cambium,mesophyll
stomata,root hairs,guard cells,lenticels,palisade cells
genotype,phenotype,karyotype,genome,allele
natural selection,genetic drift,gene flow,mutation,speciation
producers,herbivores,carnivores,decomposers
mutualism,parasitism,commensalism,predation,competition
bacteria,viruses,fungi,protists,archaea
heart,liver,kidney,pancreas,spleen,stomach,lung,small intestine,large intestine,gallbladder
arteries,veins,capillaries,lymph vessels
red blood cells,white blood cells,platelets,stem cells
B cells,T cells,macrophages,neutrophils,mast cells
antibodies,antigens,hormones,enzymes,neurotransmitters
trachea,bronchi,alveoli,larynx,diaphragm
insulin,glucagon,cortisol,adrenaline,thyroxine,melatonin,oestrogen,testosterone
dopamine,serotonin,acetylcholine,glutamate,noradrenaline
hippocampus,amygdala,cerebellum,hypothalamus,thalamus,medulla,prefrontal cortex
axon,dendrite,synapse,myelin sheath,cell body
tendons,ligaments,cartilage,muscles,bones
homeostasis,metabolism,adaptation,differentiation
oxygen,carbon dioxide,nitrogen,hydrogen,methane,ammonia
sodium,potassium,calcium,magnesium,iron,copper,zinc
fluorine,chlorine,bromine,iodine,sulfur,phosphorus
diamond,graphite,silica,fullerene
protons,neutrons,electrons,photons
cations,anions,isotopes,isomers,radicals
oxidation,reduction,hydrolysis,neutralisation,combustion,polymerisation
evaporation,condensation,sublimation,precipitation,melting,freezing
distillation,filtration,chromatography,titration,crystallisation
alkanes,alkenes,alcohols,esters,ketones,aldehydes
electronegativity,atomic radius,ionisation energy,atomic mass
enthalpy,entropy,activation energy,heat capacity
velocity,acceleration,momentum,displacement,force,mass
temperature,pressure,volume,density,concentration
voltage,current,resistance,capacitance,inductance
resistor,capacitor,inductor,diode,transistor
frequency,wavelength,amplitude,wave speed
reflection,refraction,diffraction,interference,polarisation
conduction,convection,radiation,evaporation
gravity,friction,tension,buoyancy,magnetism
joule,watt,newton,pascal,volt,ohm
Mercury,Venus,Mars,Jupiter,Saturn,Uranus,Neptune
crust,mantle,outer core,inner core
lithosphere,atmosphere,hydrosphere,biosphere
troposphere,stratosphere,mesosphere,thermosphere
hydraulic action,abrasion,attrition,corrosion
traction,saltation,suspension,solution
oxbow lake,meander,floodplain,delta,gorge,waterfall,levee
agonists,antagonists,enzymes,carrier proteins
bioavailability,half-life,clearance,potency,therapeutic index
morphine,naloxone,warfarin,aspirin,penicillin,paracetamol
albumin,fibrinogen,haemoglobin,collagen,myosin
atomicity,consistency,isolation,durability
Impressionism,Cubism,Surrealism,Fauvism,Romanticism,Baroque
price skimming,penetration pricing,cost-plus pricing,competitive pricing
segmentation,positioning,targeting,diversification
sole trader,partnership,limited company,franchise,cooperative
incidence,prevalence,mortality,attack rate
melody,harmony,rhythm,timbre,tempo
phonology,morphology,syntax,semantics,pragmatics
erosion,weathering,deposition,subduction,uplift
granite,basalt,limestone,sandstone,marble
seismometer,barometer,thermometer,anemometer,hygrometer
mean,median,mode,variance,standard deviation
derivative,integral,limit,asymptote
inflation,deflation,unemployment,recession,economic growth
demand,supply,price,revenue,profit,utility
quantity demanded,quantity supplied,equilibrium price,consumer surplus
demand schedule,demand curve,supply schedule,budget constraint
law of demand,law of supply,law of diminishing returns,elasticity of demand
focus,epicentre,fault line,aftershock
continental drift,seafloor spreading,uniformitarianism,isostasy
monopoly,oligopoly,perfect competition,monopsony
tariffs,quotas,subsidies,embargoes
interest rates,exchange rates,tax rates,wages
assets,liabilities,equity,revenue,expenses
balance sheet,income statement,cash flow statement,trial balance
borrowers,lenders,exporters,taxpayers
capitalism,socialism,feudalism,mercantilism,fascism,liberalism
nationalism,imperialism,militarism,isolationism
democracy,monarchy,oligarchy,theocracy,dictatorship
legislature,executive,judiciary,civil service
clergy,nobility,peasantry,bourgeoisie,proletariat
Senate,House of Representatives,Supreme Court,Cabinet
offer,acceptance,consideration,capacity,revocation
damages,injunction,specific performance,rescission
negligence,nuisance,defamation,trespass,misrepresentation,duress
encoding,storage,retrieval,rehearsal,chunking
reinforcement,punishment,extinction,habituation
id,ego,superego,libido
conformity,obedience,deindividuation,social loafing
validity,reliability,objectivity,generalisability
surveys,experiments,interviews,case studies,participant observation
socialisation,ethnocentrism,anomie,alienation,assimilation,stratification
functionalism,Marxism,feminism,interactionism,behaviourism
utilitarianism,deontology,virtue ethics,relativism
rationalism,empiricism,scepticism,idealism,dualism
metaphor,simile,alliteration,personification,hyperbole,irony
Renaissance,Reformation,Enlightenment,Industrial Revolution
stack,queue,linked list,hash table,binary tree,array
encapsulation,inheritance,polymorphism,abstraction,recursion
compiler,interpreter,linker,debugger
CPU,main memory,hard drive,motherboard,graphics card,power supply
frames,pages,segments,partitions,sectors
machine language,assembly language,source code,pseudocode
paging,segmentation,swapping,compaction,caching
router,switch,hub,firewall,modem
TCP,UDP,HTTP,DNS,FTP,SMTP
France,Germany,Russia,Spain,Italy,Austria,Britain,Poland
China,Japan,India,Korea,Vietnam
Moscow,Berlin,Paris,London,Vienna,Rome,Washington
Virginia,Massachusetts,Pennsylvania,New York,Georgia,Maryland
Africa,Asia,Europe,South America,North America`;

// The kinds of each thing before the colon.
const KINDS = `feedback:positive,negative,delayed,open-loop
correlation:positive,negative,zero,spurious
structure,consumer,sector,prevention:primary,secondary,tertiary,quaternary
bond,bonding:ionic,covalent,metallic,hydrogen
energy:kinetic,potential,thermal,chemical,electrical,nuclear
rock:igneous,sedimentary,metamorphic,molten
boundary,margin:divergent,convergent,transform,passive
policy:monetary,fiscal,trade,industrial
inflation:demand-pull,cost-push,built-in,imported
cost:fixed,variable,marginal,sunk,opportunity
memory:episodic,semantic,procedural,sensory
lobe:frontal,parietal,temporal,occipital
tissue:epithelial,connective,muscle,nervous
allele,trait:dominant,recessive,codominant,sex-linked
variable:independent,dependent,confounding,control
data,scale:nominal,ordinal,interval,ratio
branch,power:legislative,executive,judicial,military
conditioning,learning:classical,operant,observational,latent
learning:supervised,unsupervised,reinforcement,transfer
unemployment:frictional,structural,cyclical,seasonal
tax:direct,indirect,flat,poll
system:nervous,endocrine,immune,digestive,respiratory,circulatory
sampling,sample:random,stratified,cluster,convenience
selection:directional,stabilising,disruptive,sexual
key:primary,foreign,composite,surrogate
address:logical,physical,symbolic,broadcast
storage:primary,secondary,cache,register
reaction:exothermic,endothermic,reversible,redox
wave:transverse,longitudinal,standing,surface`;

const indexThings = () =>
  groupBy(
    THINGS.split('\n').flatMap((line) => line.split(',').map((member, _, members) => ({ key: fold(member), members }))),
    ({ key }) => key,
  );
const listKinds = () =>
  KINDS.split('\n').map((line) => {
    const [heads = [], kinds = []] = line.split(':').map((list) => list.split(','));
    return { heads: heads.map(fold), kinds };
  });

let things: ReturnType<typeof indexThings> | undefined;
let kinds: ReturnType<typeof listKinds> | undefined;

/** The families that hold this folded phrase. */
export const familiesOf = (key: string): string[][] =>
  (things ??= indexThings()).get(key)?.map(({ members }) => members) ?? [];

/** For "ionic" and "bond": ionic, covalent, metallic and hydrogen. */
export function kindsOf(kind: string, thing: string): string[] {
  const head = fold(thing);
  return (
    (kinds ??= listKinds()).find((line) => line.heads.includes(head) && line.kinds.includes(kind.toLowerCase()))
      ?.kinds ?? []
  );
}
