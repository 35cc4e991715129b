import { UNAUTHORIZED } from '@amikina/rules/refusals';
import { refreshTokens } from './signInApi';

/**
 * Holds one sign-in's tokens and rotates them, one refresh at a time.
 * `onRefused` is called only when the server rejects the refresh token.
 */
export const createCredentials = ({
  initialTokens,
  publicClient,
  tokenVault,
  onRefused,
  onVaultError,
}) => {
  let tokens = initialTokens;
  let pendingRefresh = null;
  let isClosed = false;

  const rotateTokens = async () => {
    try {
      const rotated = await refreshTokens(publicClient, tokens.refreshToken);
      tokens = { ...tokens, ...rotated };
    } catch (error) {
      if (error.code === UNAUTHORIZED.code && !isClosed) {
        onRefused();
      }
      throw error;
    }
    if (!isClosed) {
      await tokenVault.writeTokens(tokens).catch(onVaultError);
    }
  };

  return {
    getAccessToken: () => tokens.accessToken,

    /** Resolves once `rejectedAccessToken` has been replaced. */
    refresh: async rejectedAccessToken => {
      if (rejectedAccessToken !== tokens.accessToken) {
        return;
      }
      pendingRefresh ??= rotateTokens().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    },

    /** Stops a refresh that is still in flight from writing to the vault. */
    close: () => {
      isClosed = true;
    },
  };
};
