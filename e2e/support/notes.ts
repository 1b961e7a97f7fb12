export const NOTES = `# Cell biology

## Organelles
- Nucleus: holds the DNA and directs the cell
- Ribosome: builds proteins from amino acids
- Mitochondrion: makes ATP by aerobic respiration
- Lysosome: digests waste with enzymes
- Golgi body: packs proteins for export
- Chloroplast: traps light to make glucose
- Vacuole: stores water and keeps a plant firm
- Centriole: organises the spindle fibres

## Transport across membranes
Diffusion is the net movement of particles from high to low concentration. Osmosis is the movement of water through a partially permeable membrane. Active transport is the pumping of ions against their gradient using energy. Endocytosis is the engulfing of large particles in a vesicle. Exocytosis is the release of material when a vesicle fuses with the cell surface.

## Stages of mitosis
1. Chromosomes condense and become visible
2. Chromosomes line up along the equator
3. Sister chromatids are pulled to opposite poles
4. New nuclear envelopes form around each set

## The cell cycle
- Interphase: the cell grows and copies its DNA
- Cytokinesis: the cytoplasm splits in two
- Apoptosis: a damaged cell destroys itself in a controlled way
- Meiosis: division that gives four haploid gametes
- Differentiation: a stem cell becomes specialised for one job

## History
Robert Hooke named cells in 1665 after looking at cork. Theodor Schwann proposed in 1839 that animals are made of cells. Rudolf Virchow stated in 1855 that all cells come from other cells.`;
