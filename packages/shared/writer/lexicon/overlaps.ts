import { groupBy } from '../../basics';
import { fold } from '../../gate/words';

/** Each line names one thing, or things so close that a fair marker would take either. */
const OVERLAPS = `chromosome,chromatid,sister chromatid,duplicated chromosome,chromatin
mitosis,mitotic phase,M phase,cell division
cytoplasm,cytosol
cell membrane,plasma membrane,cell surface membrane
nuclear envelope,nuclear membrane
spindle,mitotic spindle,spindle fibre,spindle fiber,microtubule
red blood cell,erythrocyte
white blood cell,leukocyte,leucocyte
platelet,thrombocyte
coagulation,clotting,blood clotting
thrombus,clot,blood clot
mitral valve,bicuspid valve,left atrioventricular valve
pulmonary valve,pulmonic valve,pulmonary semilunar valve
adrenaline,epinephrine
noradrenaline,norepinephrine
neuron,neurone,nerve cell
sensor,receptor,detector
trachea,windpipe
voltage,potential difference
solution,corrosion
abrasion,corrasion
main memory,primary memory,primary storage,RAM
secondary memory,secondary storage,hard drive,hard disk
CPU,processor,central processing unit
machine language,machine code
logical address,virtual address
latency,delay
mean,average,expected value,expectation
short-term memory,working memory
revenue,turnover
liability,debt
plaintiff,claimant`;

const index = () =>
  groupBy(
    OVERLAPS.split('\n').flatMap((line, at) => line.split(',').map((name) => ({ key: fold(name), at }))),
    ({ key }) => key,
  );
let lines: ReturnType<typeof index> | undefined;

/** Whether two folded phrases are too close in meaning to be each other's wrong answer. */
export function areOverlapping(one: string, other: string): boolean {
  const line = (lines ??= index()).get(one)?.[0]?.at;
  return line !== undefined && line === lines.get(other)?.[0]?.at;
}
