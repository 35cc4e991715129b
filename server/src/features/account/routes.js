import { supportRequestSchema } from '@amikina/rules/account';
import { newProfileSchema, profileChangesSchema } from '@amikina/rules/profile';
import {
  ACCESS_ACCOUNT,
  ACCESS_APPLICANT,
  ACCESS_MEMBER,
} from '../../access/viewer.js';
import { describeObject, INSTANT, STRING } from '../../http/replySchemas.js';
import { createProfile, updateProfile } from '../members/actions.js';
import { getMe, meReply } from './me.js';
import { createSupportRequest } from './support.js';

const SUPPORT_LIMIT = {
  name: 'supportRequests',
  maxCount: 20,
  windowSeconds: 3600,
};

const supportRequestReply = describeObject({
  id: STRING,
  subject: STRING,
  body: STRING,
  createdAt: INSTANT,
});

export const accountRoutes = async (app, { context }) => {
  app.get('/me', {
    config: { access: ACCESS_ACCOUNT },
    schema: { summary: 'Get her own profile', response: { 200: meReply } },
    handler: ({ viewer }) => getMe(context, viewer.id),
  });

  app.post('/me', {
    config: { access: ACCESS_APPLICANT },
    schema: {
      summary: 'Create her profile',
      body: newProfileSchema,
      response: { 200: meReply },
    },
    handler: async ({ viewer, body }) => {
      await createProfile(context, viewer.id, body);
      return getMe(context, viewer.id);
    },
  });

  app.patch('/me', {
    config: { access: ACCESS_MEMBER },
    schema: {
      summary: 'Change her profile or search area',
      body: profileChangesSchema,
      response: { 200: meReply },
    },
    handler: async ({ viewer, body }) => {
      await updateProfile(context, viewer, body);
      return getMe(context, viewer.id);
    },
  });

  app.post('/support-requests', {
    config: { access: ACCESS_MEMBER, rateLimit: SUPPORT_LIMIT },
    schema: {
      summary: 'Write to the operator',
      body: supportRequestSchema,
      response: { 200: supportRequestReply },
    },
    handler: ({ viewer, body }) =>
      createSupportRequest(context, viewer.id, body),
  });
};
