import { COMMUNITY_RULES_VERSION } from '@amikina/rules/profile';
import { UNAVAILABLE } from '@amikina/rules/refusals';
import { sql } from 'kysely';
import { getCountryCallingCode } from 'libphonenumber-js/max';
import { ACCESS_OPEN } from '../access/viewer.js';
import { getCountryName } from '../features/cities/countryNames.js';
import { Refusal } from '../Refusal.js';
import {
  describeArray,
  describeNullable,
  describeObject,
  INTEGER,
  NO_CONTENT,
  STRING,
} from './replySchemas.js';

const PROBE_CONFIG = { access: ACCESS_OPEN, rateLimit: false };

const metaReply = describeObject({
  signInMethods: describeArray(STRING),
  smsCountries: describeArray(
    describeObject({ code: STRING, name: STRING, callingCode: STRING }),
  ),
  operatorEmail: STRING,
  privacyPolicyUrl: describeNullable(STRING),
  termsUrl: describeNullable(STRING),
  rulesVersion: INTEGER,
});

const presentCountry = code => ({
  code,
  name: getCountryName(code),
  callingCode: getCountryCallingCode(code),
});

const presentMeta = ({ config, smsSender }) => ({
  signInMethods: smsSender ? ['email', 'phone'] : ['email'],
  smsCountries: smsSender ? config.SMS_COUNTRIES.map(presentCountry) : [],
  operatorEmail: config.OPERATOR_EMAIL,
  privacyPolicyUrl: config.PRIVACY_POLICY_URL ?? null,
  termsUrl: config.TERMS_URL ?? null,
  rulesVersion: COMMUNITY_RULES_VERSION,
});

const checkHealth = async ({ db }) => {
  try {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  } catch (cause) {
    throw new Refusal(UNAVAILABLE, { cause });
  }
};

export const systemRoutes = async (app, { context }) => {
  app.get('/health', {
    config: PROBE_CONFIG,
    schema: {
      summary: 'Check that the database answers',
      response: { 200: describeObject({ status: STRING }) },
    },
    handler: () => checkHealth(context),
  });

  app.get('/ping', {
    config: PROBE_CONFIG,
    schema: {
      summary: 'Check reachability (also by HEAD)',
      response: NO_CONTENT,
    },
    handler: (_request, reply) => reply.code(204).send(),
  });

  app.get('/meta', {
    config: { access: ACCESS_OPEN },
    schema: {
      summary: 'Get the sign-in methods and the operator’s links',
      response: { 200: metaReply },
    },
    handler: () => presentMeta(context),
  });

  app.get('/openapi.json', {
    config: { access: ACCESS_OPEN },
    schema: { hide: true },
    handler: () => app.swagger(),
  });
};
