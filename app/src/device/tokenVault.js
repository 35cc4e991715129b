import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.amikina.tokens';
const FORMAT_VERSION = 1;
const OWNERSHIP_KEY = 'ownsKeychainItem';

/**
 * Keychain items survive an uninstall on iOS and `installationStorage` does
 * not, so an item without the ownership flag is from an earlier installation.
 */
export const createTokenVault = installationStorage => {
  const clearTokens = async () => {
    await resetGenericPassword({ service: SERVICE });
  };

  const readTokens = async () => {
    if (!(await installationStorage.getItem(OWNERSHIP_KEY))) {
      await clearTokens();
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password).tokens : null;
  };

  const writeTokens = async tokens => {
    await installationStorage.setItem(OWNERSHIP_KEY, 'true');
    const result = await setGenericPassword(
      'member',
      JSON.stringify({ version: FORMAT_VERSION, tokens }),
      {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
    if (!result) {
      throw new Error(`The keychain did not store the item ${SERVICE}.`);
    }
  };

  return { readTokens, writeTokens, clearTokens };
};
