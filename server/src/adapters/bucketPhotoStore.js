import { AwsClient } from 'aws4fetch';
import { getRelativePhotoPath } from './directoryPhotoStore.js';

const REQUEST_TIMEOUT_MS = 10_000;

/** The photo store interface (see directoryPhotoStore.js) over an S3-compatible bucket. */
export const createBucketPhotoStore = config => {
  const signer = new AwsClient({
    service: 's3',
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });

  const sendRequest = async (method, key, body) => {
    const url = `${config.S3_ENDPOINT}/${config.S3_BUCKET}/${getRelativePhotoPath(key)}`;
    const { headers } = await signer.sign(url, { method });
    const response = await fetch(url, {
      method,
      headers,
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.ok) {
      throw new Error(`S3 ${method} failed: HTTP ${response.status}`);
    }
    return bytes;
  };

  return {
    writeFile: (key, bytes) => sendRequest('PUT', key, bytes),
    readFile: key => sendRequest('GET', key),
    deleteFile: key => sendRequest('DELETE', key),
  };
};
