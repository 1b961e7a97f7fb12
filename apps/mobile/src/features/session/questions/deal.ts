import { seededRandom, shuffled } from '@pilfer/shared/basics';

/** The places of a list in a shuffled order, the same for the same seed. */
export const deal = (items: readonly unknown[], seed: string) => shuffled([...items.keys()], seededRandom(seed));

export const isInOrder = (places: readonly number[]) => places.every((place, at) => place === at);

/** As `deal`, but never in the stored order, which is the solution. */
export function dealUnsolved(items: readonly unknown[], seed: string): number[] {
  const places = deal(items, seed);
  return isInOrder(places) ? [...places.slice(1), 0] : places;
}
