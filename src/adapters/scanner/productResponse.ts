import { z } from 'zod';

import type { LookupResult } from '@/services/scanner';

/** The last second of the year 9999, beyond which an ISO instant changes format. */
const MAX_UNIX_TIME = 253_402_300_799;

// Any field can be absent or of another type, and one such field must not discard the others.
const textSchema = z.union([z.string().trim(), z.number().transform(String)]).catch('');

const tagsSchema = z
  .union([z.array(textSchema), z.string().transform(tags => tags.split(/\s*,\s*/))])
  .transform(tags => [...new Set(tags.filter(Boolean))])
  .catch([]);

const unixTimeSchema = z.coerce
  .number()
  .positive()
  .max(MAX_UNIX_TIME)
  .transform(seconds => new Date(seconds * 1000).toISOString())
  .nullable()
  .catch(null);

const imageUrlSchema = z
  .url({ protocol: /^https$/ })
  .nullable()
  .catch(null);

const foundResponseSchema = z.object({
  product: z.object({
    product_name: textSchema,
    brands: textSchema,
    lang: textSchema,
    ingredients_lc: textSchema,
    ingredients_text: textSchema,
    ingredients_text_en: textSchema,
    allergens_tags: tagsSchema,
    traces_tags: tagsSchema,
    ingredients_tags: tagsSchema,
    last_modified_t: unixTimeSchema,
    image_front_small_url: imageUrlSchema,
    image_front_url: imageUrlSchema,
  }),
});

const notFoundResponseSchema = z.union([
  z.object({ result: z.object({ id: z.string().startsWith('product_') }) }),
  // Version 2 of the protocol.
  z.object({ status: z.literal(0) }),
]);

export const PRODUCT_FIELDS = ['code', ...Object.keys(foundResponseSchema.shape.product.shape)];

/** A `body` outside the protocol, such as a captive portal's page, is `unavailable`. */
export function parseProductResponse(
  httpStatus: number,
  body: unknown,
  sourceUrl: string
): LookupResult {
  if (httpStatus === 404 && notFoundResponseSchema.safeParse(body).success) {
    return { status: 'notFound' };
  }
  const fields = foundResponseSchema.safeParse(body).data?.product;
  if (httpStatus !== 200 || !fields) {
    return { status: 'unavailable' };
  }
  return {
    status: 'found',
    product: {
      name: fields.product_name || null,
      brand: fields.brands.split(',')[0] || null,
      allergens: fields.allergens_tags,
      traces: fields.traces_tags,
      ingredientsText: fields.ingredients_text,
      language: fields.ingredients_lc || fields.lang,
      englishText: fields.ingredients_text_en,
      ingredientTags: fields.ingredients_tags,
      sourceUrl,
      imageUrl: fields.image_front_small_url ?? fields.image_front_url,
      editedAt: fields.last_modified_t,
    },
  };
}
