import { INVALID, NOT_FOUND } from '@amikina/rules/refusals';

/** An expected rejection, sent to the client as `{ code, message, fields? }`. */
export class Refusal extends Error {
  /** `definition` comes from `defineRefusal` in the rules workspace. */
  constructor(
    definition,
    { message = definition.message, fields, retryAfterSeconds, cause } = {},
  ) {
    super(message, { cause });
    this.code = definition.code;
    this.status = definition.status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const createFieldRefusal = (field, message) =>
  new Refusal(INVALID, { message, fields: { [field]: message } });

/** The argument for Kysely's `executeTakeFirstOrThrow`. */
export const createNotFoundRefusal = () => new Refusal(NOT_FOUND);
