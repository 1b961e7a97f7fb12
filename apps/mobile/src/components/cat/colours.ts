export const COAT = {
  fur: '#f59e0b',
  stripe: '#d97706',
  belly: '#fef3c7',
  ear: '#f9a8d4',
  mask: '#4c1d95',
  nose: '#f43f5e',
  line: '#78350f',
  pupil: '#1f2937',
  white: '#ffffff',
} as const;

export const stroke = (colour: string, width: number) =>
  ({ fill: 'none', stroke: colour, strokeWidth: width, strokeLinecap: 'round', strokeLinejoin: 'round' }) as const;
