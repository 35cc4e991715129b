/** The optional services that let several servers run side by side. */
import { string } from 'yup';
import { defineUrlSetting, requireTogether } from '../settingFields.js';
import { createBucketPhotoStore } from './bucketPhotoStore.js';
import { createRedisServices } from './redis.js';

export const clusterSettings = {
  REDIS_URL: defineUrlSetting(['redis', 'rediss']),
  S3_REGION: string().default('us-east-1'),
  ...requireTogether({
    S3_ENDPOINT: defineUrlSetting().transform(url => url.replace(/\/+$/, '')),
    S3_BUCKET: string().matches(/^[\w.-]+$/, 'S3_BUCKET must be a bucket name'),
    S3_ACCESS_KEY_ID: string(),
    S3_SECRET_ACCESS_KEY: string(),
  }),
};

export const createClusterServices = ({ config, log }) => ({
  ...(config.REDIS_URL && createRedisServices(config.REDIS_URL, log)),
  ...(config.S3_BUCKET && { photoStore: createBucketPhotoStore(config) }),
});
