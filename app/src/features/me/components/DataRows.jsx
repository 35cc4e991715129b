import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SettingRow, SwitchRow } from '../../../components/common';
import { createExportLink } from '../../../services/accountApi';
import { useServices } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';

export const CrashReportsRow = () => {
  const { crashReporter } = useServices();
  const [isEnabled, setIsEnabled] = useState(() => crashReporter.isEnabled());
  const changeConsent = useAction(async shouldEnable => {
    await crashReporter.setEnabled(shouldEnable);
    setIsEnabled(shouldEnable);
  });

  return (
    <SwitchRow
      icon="bug"
      label="Send crash reports"
      hint="They never hold your name, messages or photos."
      value={isEnabled}
      onChange={changeConsent.run}
    />
  );
};

export const DownloadDataRow = () => {
  const { client, services } = useSession();
  const download = useAction(async () => {
    const { url } = await createExportLink(client);
    await services.system.openUrl(url);
  });

  return (
    <SettingRow
      icon="download"
      label="Download my data"
      trailingIcon="open-outline"
      isDisabled={download.isBusy}
      onPress={download.run}
    />
  );
};

export const DeleteAccountRow = () => {
  const navigation = useNavigation();
  return (
    <SettingRow
      isDanger
      icon="trash"
      label="Delete my account"
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
};
