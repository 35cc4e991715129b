import axios from 'axios';
import { devRoutes } from './devRoutes.js';

/**
 * Signs in as a person would: requests a code, reads it from the inbox and
 * submits it. `authPath` is '/auth' or '/moderation/auth'.
 */
async function signInByEmail(authPath, email) {
  const { data: messages } = await devRoutes.get('/inbox');
  await axios.post(`${authPath}/request`, { email });
  const { data: message } = await devRoutes.get('/inbox/code', {
    params: { to: email, afterId: messages[0]?.id ?? 0 },
  });
  const response = await axios.post(`${authPath}/verify`, {
    email,
    code: message.code,
  });
  return response.data;
}

/** Resolves to her tokens. */
export const signInAsMember = email => signInByEmail('/auth', email);

/** Sets the moderator's cookie, unless a valid one is set. */
export const signInAsModerator = email =>
  axios
    .get('/moderation/session')
    .catch(() => signInByEmail('/moderation/auth', email));
