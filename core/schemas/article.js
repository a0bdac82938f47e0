import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { textField } from './fields.js';

export const ARTICLE_CATEGORIES = ['exercise', 'nutrition', 'mental', 'sleep', 'general'];

const coverUrl = textField(LIMITS.addressChars)
  .regex(/^(https:\/\/[^\s/]\S*)?$/i, 'Enter an address that starts with https://, or leave it empty.')
  .nullable()
  .overwrite((address) => address?.replace(/^https/i, 'https') || null);

export const articleSchema = z.object({
  title: textField(LIMITS.titleChars, 'Enter a title.'),
  category: z.enum(ARTICLE_CATEGORIES, 'Choose a category.'),
  body: textField(LIMITS.articleChars, 'Enter the text.'),
  coverUrl: coverUrl.optional(),
  published: z.boolean().optional(),
});
