import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { ACCESS_OPEN, ACCESS_VERIFIED } from '../access/viewer.js';
import { describeObject, STRING } from './replySchemas.js';

const REQUEST_PARTS = ['params', 'querystring', 'body'];

const refusalReply = {
  description: 'A refusal',
  ...describeObject({
    error: describeObject({
      code: STRING,
      message: STRING,
      fields: { type: 'object', additionalProperties: STRING },
    }),
  }),
};

const describeRoute = ({ schema = {}, url, route }) => {
  const access = route.config?.access ?? ACCESS_VERIFIED;
  const requestParts = REQUEST_PARTS.filter(part => schema[part]).map(part => [
    part,
    convertSchema(schema[part]),
  ]);
  return {
    url,
    schema: {
      security: access === ACCESS_OPEN ? [] : [{ accessToken: [] }],
      'x-access': access,
      body: schema.multipartBody,
      ...schema,
      ...Object.fromEntries(requestParts),
      response: { ...schema.response, '4xx': refusalReply },
    },
  };
};

export const registerOpenApi = app =>
  app.register(swagger, {
    openapi: {
      info: { title: 'Amikina API', version: '1.0.0' },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          moderatorCookie: {
            type: 'apiKey',
            in: 'cookie',
            name: 'amikina_moderator',
          },
        },
      },
    },
    transform: describeRoute,
  });
