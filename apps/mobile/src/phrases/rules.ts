import type { TFunction } from 'i18next';
import type * as z from 'zod/mini';
import { textRule } from '../forms';

export const folderNameRule = (t: TFunction): z.ZodMiniString<string> => textRule(t, { max: 40 });
