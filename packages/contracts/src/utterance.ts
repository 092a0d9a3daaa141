import * as z from 'zod/mini';
import { countCharacters, MAX_TEXT_CHARACTERS } from './allowance';

/** What someone wants to say. Space around it is dropped, so it is never charged. */
export const utteranceSchema = z.object({
  text: z.string().check(
    z.normalize('NFC'),
    z.trim(),
    z.minLength(1, 'is empty'),
    z.refine(
      text => countCharacters(text) <= MAX_TEXT_CHARACTERS,
      `is longer than ${MAX_TEXT_CHARACTERS} characters`
    )
  ),
  language: z.string().check(
    z.overwrite(tag => tag.trim().replace(/_/g, '-')),
    z.regex(/^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i, 'is not a tag such as en or pt-BR')
  ),
});
