import { seededRandom } from '../../basics';

export const PROSE = `Photosynthesis is the process by which green plants, algae and some bacteria convert light energy into chemical energy. It takes place in the chloroplasts, which contain a green pigment called chlorophyll. Chlorophyll absorbs mostly red and blue light and reflects green light. The process has two main stages. The light-dependent reactions occur in the thylakoid membranes, where water is split and oxygen is released as a by-product. These reactions produce ATP and NADPH, which carry energy to the next stage. The Calvin cycle takes place in the stroma and uses carbon dioxide to build glucose. The enzyme rubisco catalyses the fixation of carbon dioxide. Carbon dioxide enters the leaf through small pores called stomata, which are opened and closed by guard cells. Water is carried from the roots to the leaves by the xylem, while the phloem transports sugars to the rest of the plant. The rate of photosynthesis is limited by light intensity, temperature and carbon dioxide concentration. At very high temperatures the rate falls because enzymes become denatured. Plants store excess glucose as starch, and they use some of it to make cellulose for cell walls. Melvin Calvin received the Nobel Prize in 1961 for mapping the path of carbon in photosynthesis.`;

export const HISTORY = `The French Revolution began in 1789, at a time when France was nearly bankrupt. Years of war, including support for the American Revolution, had left the crown with enormous debts, and poor harvests had pushed up the price of bread. French society was divided into three estates. The clergy formed the First Estate and the nobility the Second, while the Third Estate paid most of the taxes.

Louis XVI summoned the Estates-General in May 1789 to approve new taxes. When the deputies of the Third Estate were locked out of their meeting hall, they swore the Tennis Court Oath, promising not to disband until France had a constitution. On 14 July a Parisian crowd stormed the Bastille, a prison that symbolised royal tyranny. In August the National Assembly abolished feudalism and adopted the Declaration of the Rights of Man.

The king tried to flee the country in 1791 but was captured at Varennes. France became a republic in 1792, and Louis was executed by guillotine the following January. Power then passed to the Committee of Public Safety, led by Maximilien Robespierre. During the Reign of Terror about 17,000 people were officially executed. The Jacobins lost power when Robespierre was himself guillotined in 1794. A five-man government known as the Directory ruled until Napoleon Bonaparte seized power in 1799.`;

export const STUDENT_NOTES = `PSYC 101 lecture 6 - memory

3 stages: encoding -> storage -> retrieval
multi store model (Atkinson & Shiffrin 1968)

sensory memory - very brief, holds raw input from senses
iconic = visual, lasts ~0.5 sec
echoic = auditory, lasts 3-4 sec
STM holds about 7 items (Miller), lasts 18-30 sec w/o rehearsal
chunking = grouping items into meaningful units

LTM types
* episodic - personal events eg your birthday
* semantic - facts + general knowledge
* procedural - skills like riding a bike

hippocampus is needed to form new explicit memories (patient HM!!)
amygdala handles emotional memories
cerebellum stores motor skills

forgetting
- Ebbinghaus discovered the forgetting curve
- proactive interference: old info blocks new
- retroactive interference: new info blocks old
- Loftus showed that leading questions can distort eyewitness memory

midterm is on Oct 12, ask prof about ch 7`;

export const SLIDES = `Week 4: CPU Scheduling

Agenda
• Scheduling criteria
• Algorithms
• Deadlock

Scheduling Criteria
• Throughput – number of processes completed per unit time
• Turnaround time – time from submission to completion
• Waiting time – total time spent in the ready queue
• Response time – delay until the first output

First Come First Served
• Simplest algorithm, uses a FIFO queue
• Non-preemptive
• Suffers from the convoy effect

Shortest Job First
• Gives the minimum average waiting time
• Needs an estimate of the next CPU burst

Round Robin
• Each process gets a fixed time quantum
• Designed for time-sharing systems

Priority Scheduling
• Low priority processes may starve
• Aging gradually raises the priority of waiting processes

Conditions for deadlock
• Mutual exclusion
• Hold and wait
• No preemption
• Circular wait

Process states
• New
• Ready
• Running
• Terminated`;

export const TABLES = `# Endocrine system

| Hormone | Gland | Main effect |
|---|---|---|
| Insulin | Pancreas | Lowers blood glucose |
| Thyroxine | Thyroid | Raises metabolic rate |
| Cortisol | Adrenal cortex | Long-term stress response |
| Melatonin | Pineal gland | Regulates sleep cycle |
| ADH | Posterior pituitary | Increases water reabsorption |

## Nervous vs hormonal control

| Feature | Nervous system | Endocrine system |
|---|---|---|
| Signal | Electrical impulses | Chemical messengers |
| Speed | Very fast | Slower |
| Carried by | Neurons | Blood |
| Duration | Short-lived | Long-lasting |`;

export const TIMELINE = `Cold War timeline
1945 - Yalta Conference divides Germany into zones
1947 - Marshall Plan announced
1949 - NATO founded
1953 - Stalin dies
1956 - Hungarian uprising crushed
1961 - Berlin Wall built
1962 - Cuban Missile Crisis
1968 - Prague Spring
1979 - Soviet invasion of Afghanistan
1985 - Gorbachev becomes Soviet leader
1991 - USSR dissolved`;

export const SPANISH = `La célula

La célula es la unidad básica de todos los seres vivos. El núcleo contiene el material genético y controla la actividad celular. Las mitocondrias producen energía mediante la respiración celular. Los ribosomas son las estructuras encargadas de sintetizar proteínas. El aparato de Golgi modifica y empaqueta las proteínas. Los lisosomas digieren los desechos de la célula. La membrana plasmática regula el paso de sustancias. Los cloroplastos realizan la fotosíntesis en las plantas.

El movimiento de agua a través de una membrana se llama ósmosis. La mitosis es la división que produce dos células idénticas. La meiosis es el proceso que forma los gametos. Robert Hooke observó las primeras células en 1665.`;

export const PROCEDURE = `# Making a microscope slide
1. Peel a thin layer from the onion.
2. Lay the tissue flat on a clean slide.
3. Add a drop of iodine.
4. Lower the cover slip at an angle.
5. Blot away any spare stain.`;

/** Notes of any length in mixed styles. Each copy of a sample has other long words, so that no sentence repeats. */
export function longNotes(length: number): string {
  const samples = [PROSE, HISTORY, STUDENT_NOTES, SLIDES, TABLES];
  let text = '';
  for (let copy = 0; text.length < length; copy++) {
    const renamed = (word: string) => {
      const random = seededRandom(`${copy} ${word.toLowerCase()}`);
      const letter = (letters: string) => letters.charAt(Math.floor(random() * letters.length));
      return word.slice(0, 2) + letter('bcdfglmnprst') + letter('aeiou') + word.slice(4);
    };
    const sample = samples[copy % samples.length] ?? '';
    text += `${copy < samples.length ? sample : sample.replace(/[A-Za-z]{7,}/g, renamed)}\n\n`;
  }
  return text.slice(0, length);
}
