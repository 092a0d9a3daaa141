/** Steps of 4 pt. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { sm: 6, md: 10, lg: 14, pill: 999 } as const;

export const fontFamily = 'Inter';

export const fontWeight = { regular: '400', medium: '500', bold: '700' } as const;

export const typeScale = {
  caption: { size: 14, weight: 'regular' },
  body: { size: 16, weight: 'regular' },
  label: { size: 16, weight: 'bold' },
  heading: { size: 19, weight: 'bold' },
  title: { size: 26, weight: 'bold' },
} as const;

/** The smallest side of anything that can be tapped. */
export const MIN_TARGET = 44;

export const BORDER = 2;
