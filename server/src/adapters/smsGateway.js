import { isSupportedCountry } from 'libphonenumber-js/max';
import { string } from 'yup';
import {
  defineIntegerSetting,
  defineJsonObjectSetting,
  defineListSetting,
  defineUrlSetting,
} from '../settingFields.js';

const SMS_TIMEOUT_MS = 8000;

const BODY_FORMATS = {
  form: {
    contentType: 'application/x-www-form-urlencoded',
    encodeValue: encodeURIComponent,
  },
  json: {
    contentType: 'application/json',
    encodeValue: value => JSON.stringify(value).slice(1, -1),
  },
};

export const smsSettings = {
  SMS_URL: defineUrlSetting(),
  SMS_METHOD: string()
    .uppercase()
    .oneOf(['GET', 'POST', 'PUT'])
    .default('POST'),
  SMS_HEADERS: defineJsonObjectSetting(),
  SMS_BODY: string().default('{"to":"{to}","text":"{text}"}'),
  SMS_BODY_FORMAT: string().oneOf(Object.keys(BODY_FORMATS)).default('json'),
  SMS_SUCCESS_TEXT: string().default(''),
  SMS_COUNTRIES: defineListSetting(
    string()
      .uppercase()
      .test(
        'country',
        'SMS_COUNTRIES must list two-letter country codes',
        code => isSupportedCountry(code),
      ),
  ).default(['DE', 'AT', 'CH']),
  SMS_DAILY_LIMIT: defineIntegerSetting().min(1).default(1000),
};

const fillTemplate = (template, sms, encodeValue) =>
  template.replace(/\{(to|text)\}/g, (_placeholder, key) =>
    encodeValue(sms[key]),
  );

/** The SMS interface: `sendSms({ to, text })`, with `to` in E.164. */
export const createSmsSender = config => ({
  async sendSms(sms) {
    const { contentType, encodeValue } = BODY_FORMATS[config.SMS_BODY_FORMAT];
    const headers = new Headers(config.SMS_HEADERS);
    headers.set('content-type', contentType);
    const response = await fetch(
      fillTemplate(config.SMS_URL, sms, encodeURIComponent),
      {
        method: config.SMS_METHOD,
        headers,
        body:
          config.SMS_METHOD === 'GET'
            ? undefined
            : fillTemplate(config.SMS_BODY, sms, encodeValue),
        redirect: 'error',
        signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
      },
    ).catch(error => {
      // The original message may quote the URL, which holds credentials and the number.
      throw new Error(
        `SMS gateway request failed: ${error.cause?.code ?? error.name}`,
      );
    });
    const responseText = await response.text();
    if (!response.ok || !responseText.includes(config.SMS_SUCCESS_TEXT)) {
      throw new Error(
        `SMS gateway rejected the message: HTTP ${response.status}`,
      );
    }
  },
});
