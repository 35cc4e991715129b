/** Valid settings. A test that stores data replaces DATABASE_URL and PHOTO_DIR. */
export const TEST_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1:1/unused',
  PHOTO_DIR: 'unused',
  APP_SECRET: 'test-secret-test-secret-test-secret',
  PUBLIC_URL: 'http://amikina.test',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Amikina <hello@amikina.test>',
  OPERATOR_EMAIL: 'team@amikina.test',
  PORT: '0',
  DATABASE_POOL_SIZE: '6',
  LOG_LEVEL: 'error',
};
