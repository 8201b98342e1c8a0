import { dateSchema } from '@doughkeep/core/dates';
import { currencySchema } from '@doughkeep/core/money';
import { z } from 'zod';
import { HttpError } from '../errors.js';
import { createResponseSignal } from '../images/createResponseSignal.js';
import { MAX_IMAGES_PER_REQUEST } from '../images/limits.js';
import { readImageUpload } from '../images/readImageUpload.js';

function isLanguageTag(text) {
  try {
    Intl.getCanonicalLocales(text);
    return true;
  } catch {
    return false;
  }
}

const fieldsSchema = z.object({
  currency: currencySchema,
  locale: z.string().refine(isLanguageTag, 'Expected a BCP 47 language tag such as en-US'),
  reference_date: dateSchema,
});

function parseFields(fields) {
  const { data, error } = fieldsSchema.safeParse(fields);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new HttpError(400, 'invalid_request', `${path.join('.')}: ${message}`);
  }
  return { currency: data.currency, locale: data.locale, referenceDate: data.reference_date };
}

export async function extractRoutes(server, { orderReader }) {
  // Multipart: images (1-30), currency, locale, reference_date.
  // 200 { orders, failures }; 400 invalid field; 413 over a size limit; 429 rate limit; 503 reader busy.
  server.post('/extract', async (request, reply) => {
    const { images, fields } = await readImageUpload(request, {
      fieldName: 'images',
      maxImageCount: MAX_IMAGES_PER_REQUEST,
    });
    const options = { ...parseFields(fields), signal: createResponseSignal(reply) };
    const results = await Promise.all(images.map((image) => orderReader.readOrders(image, options)));

    return {
      orders: results.flatMap(({ orders }, imageIndex) =>
        orders.map((order) => ({ image_index: imageIndex, ...order })),
      ),
      failures: results.flatMap(({ failureCode }, imageIndex) =>
        failureCode ? [{ image_index: imageIndex, code: failureCode }] : [],
      ),
    };
  });
}
