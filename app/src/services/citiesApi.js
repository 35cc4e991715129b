/** An empty `query` lists the largest cities. */
export const searchCities = (client, query) =>
  client.get('/cities', { params: { q: query || undefined } });
