export const materialsWords = (count: number) => (count === 1 ? '1 material' : `${count} materials`);
export const changesWords = (count: number) => (count === 1 ? '1 change' : `${count} changes`);
