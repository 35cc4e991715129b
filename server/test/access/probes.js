/**
 * A surface is `{ name, access, probe(scenario), expected }`. A probe returns a
 * refusal code, 'ok', or whether the other member's data is 'present' or
 * 'absent'. `expected` maps relationships to outcomes, with `otherwise` for the rest.
 */

/** The key of a route or event: its name without the remark in parentheses. */
export const getSurfaceKey = ({ name }) => name.replace(/ \(.*/, '');

export const describePresence = (value, marker) =>
  JSON.stringify(value).includes(marker) ? 'present' : 'absent';

/**
 * A route surface. `name` starts with the method and OpenAPI path.
 * `buildRequest(scenario)` returns `{ id?, url?, body?, headers?, marker? }`; with a
 * `marker`, the outcome is whether the reply contains it.
 */
export const defineRoute = (
  name,
  access,
  buildRequest = () => ({}),
  expected = {},
) => ({
  name,
  access,
  expected: { otherwise: 'ok', ...expected },
  async probe(scenario) {
    const [method, path] = name.split(' ');
    const {
      id,
      url = path.replace('{id}', id),
      body,
      headers,
      marker,
    } = await buildRequest(scenario);
    const reply = await scenario.server.sendRequest(
      scenario.actor,
      method,
      url,
      body,
      headers,
    );
    if (reply.status >= 400) {
      return reply.body.error.code;
    }
    return marker ? describePresence(reply.body, marker) : 'ok';
  },
});

export const VISIBLE_TO_ALL = { otherwise: 'present', otherHidden: 'absent' };
export const VISIBLE_TO_VIEWER = { ...VISIBLE_TO_ALL, stranger: 'absent' };
export const OPEN_TO_ALL = { otherHidden: 'not_found' };
export const OPEN_TO_VIEWER = { ...OPEN_TO_ALL, stranger: 'not_found' };
export const OPEN_PROFILE = { ...OPEN_TO_ALL, otherUnverified: 'not_found' };
export const OPEN_THREAD = { ...OPEN_TO_ALL, notMum: 'mums_only' };
export const IN_DIRECT_CHAT = { stranger: 'not_found', blocking: 'not_found' };
export const IN_GROUP_CHAT = { stranger: 'not_found', notInChat: 'not_found' };
