import { cityQuerySchema } from '@amikina/rules/cities';
import { ACCESS_OPEN } from '../../access/viewer.js';
import { describePage } from '../../http/replySchemas.js';
import { searchCities } from './actions.js';
import { cityResultReply, presentCityResult } from './replies.js';

export const cityRoutes = async (app, { context }) => {
  app.get('/cities', {
    config: { access: ACCESS_OPEN },
    schema: {
      summary: 'Search cities by name',
      querystring: cityQuerySchema,
      response: { 200: describePage(cityResultReply) },
    },
    handler: async ({ query }) => ({
      items: (await searchCities(context, query.q)).map(presentCityResult),
      nextCursor: null,
    }),
  });
};
