import { attributeText, rootAttributes } from '../compile';

export const svgFile = (id, body, folder = 'core') => ({
  id,
  folder,
  text: `<svg${attributeText(rootAttributes)}>${body}</svg>`,
});

export const disc = fill => `<circle cx="48" cy="48" r="30" fill="${fill}"/>`;
