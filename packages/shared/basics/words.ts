/** "1 app", "2 apps", "1,200 characters". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? one : many}`;
}

export const percentOf = (share: number): string => `${Math.round(share * 100)}%`;
