import { en } from './en';
import type { Recipe } from './types';

export type { NetworkRecipe, Recipe } from './types';

export const recipes: Readonly<Record<string, Recipe>> = { en };

export function recipeFor(language: string): Recipe {
  const recipe = recipes[language];
  if (recipe) return recipe;
  throw new Error(
    `There is no pack for "${language}". Choose from: ${Object.keys(recipes).join(', ')}.`
  );
}
