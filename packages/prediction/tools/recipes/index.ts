import { alphabetic } from './alphabetic';
import { eastAsian } from './east-asian';
import { en } from './en';
import { neededWords } from './needed-words';
import type { Recipe } from './types';

export type { NetworkRecipe, Reader, Recipe } from './types';

export const recipes: Readonly<Record<string, Recipe>> = { en, ...alphabetic, ...eastAsian };

export function recipeFor(language: string): Recipe {
  const recipe = recipes[language];
  if (recipe) return { extraWords: neededWords[language]?.split(' '), ...recipe };
  throw new Error(
    `There is no pack for "${language}". Choose from: ${Object.keys(recipes).join(', ')}.`
  );
}
