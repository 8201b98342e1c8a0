import { rankMeals } from '@doughkeep/core/recipes';
import { createResponseSignal } from '../images/createResponseSignal.js';
import { readImageUpload } from '../images/readImageUpload.js';

function serializeMeal({ recipe, used, missing }) {
  return {
    recipe_id: recipe.id,
    title: recipe.title,
    uses: used.map(({ id }) => id),
    missing: missing.map(({ id }) => id),
    minutes: recipe.minutes,
  };
}

export async function mealsRoutes(server, { orderReader }) {
  // Multipart: image.
  // 200 { ingredients, meals, failure_code }; 413 over a size limit; 429 rate limit; 503 reader unavailable.
  server.post('/meals', async (request, reply) => {
    const { images } = await readImageUpload(request, { fieldName: 'image', maxImageCount: 1 });
    const signal = createResponseSignal(reply);
    const { ingredients, failureCode } = await orderReader.readIngredients(images[0], { signal });

    return { ingredients, meals: rankMeals(ingredients).map(serializeMeal), failure_code: failureCode };
  });
}
