import { emailField } from '@amikina/rules/signIn';
import { object, string } from 'yup';
import { clusterSettings } from './adapters/cluster.js';
import { smsSettings } from './adapters/smsGateway.js';
import { storeSettings } from './adapters/storeVerifiers.js';
import {
  defineIntegerSetting,
  defineListSetting,
  defineUrlSetting,
} from './settingFields.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const configSchema = object({
  DATABASE_URL: string()
    .required()
    .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
  APP_SECRET: string().required().min(32),
  PUBLIC_URL: defineUrlSetting()
    .required()
    .transform(url => url.replace(/\/+$/, '')),
  SMTP_URL: defineUrlSetting(['smtp', 'smtps']).required(),
  MAIL_FROM: string()
    .required()
    .matches(/\S@\S/, 'MAIL_FROM must contain an e-mail address'),
  OPERATOR_EMAIL: string()
    .required()
    .test({
      message: 'OPERATOR_EMAIL must be an e-mail address',
      test: value => emailField.isValidSync(value),
    }),
  PHOTO_DIR: string().when('S3_BUCKET', {
    is: undefined,
    then: schema =>
      schema.required('PHOTO_DIR is required unless S3_BUCKET is set'),
  }),
  HOST: string().default('127.0.0.1'),
  PORT: defineIntegerSetting().min(0).max(65535).default(3000),
  TRUST_PROXY: defineListSetting(
    string().matches(
      /^(loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:]+(\/\d+)?)$/i,
      'TRUST_PROXY must list IP addresses or CIDR ranges',
    ),
  ),
  DATABASE_POOL_SIZE: defineIntegerSetting().min(4).default(16),
  DATABASE_TIMEOUT_SECONDS: defineIntegerSetting()
    .min(0)
    .max(86_400)
    .default(30),
  REQUESTS_PER_MINUTE: defineIntegerSetting().min(1).default(1200),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
  PRIVACY_POLICY_URL: defineUrlSetting(),
  TERMS_URL: defineUrlSetting(),
  ...smsSettings,
  ...storeSettings,
  ...clusterSettings,
});

/**
 * Returns the validated settings in `env`, keyed by variable name. An empty
 * variable counts as unset. Throws an error that names each bad setting.
 */
export const readConfig = env => {
  const entries = Object.keys(configSchema.fields).map(name => [
    name,
    env[name]?.trim() || undefined,
  ]);
  try {
    return configSchema.validateSync(Object.fromEntries(entries), {
      abortEarly: false,
    });
  } catch (error) {
    throw new Error(`Invalid settings: ${error.errors.join('; ')}`);
  }
};
