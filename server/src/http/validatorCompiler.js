import { createNotFoundRefusal } from '../Refusal.js';
import { validateInput } from '../validation.js';

/** Makes yup Fastify's validator. A malformed path parameter is a 404. */
export const createValidatorCompiler =
  clock =>
  ({ schema, httpPart }) =>
  input => {
    try {
      return { value: validateInput(schema, input, clock) };
    } catch (error) {
      return { error: httpPart === 'params' ? createNotFoundRefusal() : error };
    }
  };
