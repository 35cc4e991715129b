import { idParamsSchema } from '@amikina/rules/fields';
import {
  approvalSchema,
  statusDecisionSchema,
  suspensionSchema,
} from '@amikina/rules/moderation';
import { NO_CONTENT } from '../../http/replySchemas.js';
import {
  approveMember,
  liftSuspension,
  suspendMember,
} from './memberDecisions.js';
import { actionReport, dismissReport } from './reportDecisions.js';

export const decisionRoutes = async (app, { context }) => {
  /** `decide` gets the body, and the path's id under the key `idName`. */
  const addDecisionRoute = (path, { idName, decide, ...schema }) =>
    app.post(path, {
      schema: { ...schema, params: idParamsSchema, response: NO_CONTENT },
      handler: async ({ moderator, params, body }, reply) => {
        await decide(context, moderator, {
          ...(schema.body && body),
          [idName]: params.id,
        });
        reply.code(204);
      },
    });

  addDecisionRoute('/members/:id/approve', {
    summary: 'Verify a waiting member',
    body: approvalSchema,
    idName: 'memberId',
    decide: approveMember,
  });
  addDecisionRoute('/members/:id/suspend', {
    summary: 'Suspend a member, or refuse a waiting one',
    body: suspensionSchema,
    idName: 'memberId',
    decide: suspendMember,
  });
  addDecisionRoute('/members/:id/lift', {
    summary: 'Lift a suspension',
    body: statusDecisionSchema,
    idName: 'memberId',
    decide: liftSuspension,
  });
  addDecisionRoute('/reports/:id/action', {
    summary: 'Uphold a report and take its content down',
    idName: 'reportId',
    decide: actionReport,
  });
  addDecisionRoute('/reports/:id/dismiss', {
    summary: 'Dismiss a report',
    idName: 'reportId',
    decide: dismissReport,
  });
};
