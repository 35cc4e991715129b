import { useEffect } from 'react';
import { View } from 'react-native';
import {
  Card,
  GroupedCard,
  PageIntro,
  ScrollScreen,
  SettingRow,
  Text,
} from '../../../components/common';
import { selectStage, useMeStore } from '../../../store/meStore';
import { useMeta } from '../../../store/metaStore';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';
import {
  DeleteAccountRow,
  DownloadDataRow,
} from '../../me/components/DataRows';
import { SignOutButton } from '../../me/components/SignOutButton';
import { ExternalLink } from '../../sign-in/components/LegalLinks';

// A suspended account has no socket on which to hear that it was reinstated.
export const STATUS_POLL_INTERVAL_MS = 30_000;

export const SuspensionScreen = () => {
  const session = useSession();
  const { me, refresh } = useMeStore();
  const meta = useMeta();

  useEffect(() => {
    const timer = setInterval(refresh, STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  const checkStatus = useAction(async () => {
    await refresh();
    const state = useMeStore.getStore(session).getState();
    if (state.error) {
      throw state.error;
    }
    if (selectStage(state) === 'suspended') {
      session.showToast('Your account is still suspended.');
    }
  });

  return (
    <ScrollScreen>
      <PageIntro
        icon="pause"
        title="Your account is suspended"
        text="Other members can’t see your profile, and you can’t use Amikina for now."
      />
      {Boolean(me.suspensionReason) && (
        <Card accessible>
          <Text variant="overline" color="inkFaint">
            Reason
          </Text>
          <Text>{me.suspensionReason}</Text>
        </Card>
      )}
      {meta && (
        <View>
          <Text variant="small" color="inkSoft" align="center">
            If you think we got this wrong, write to us.
          </Text>
          <ExternalLink
            label={meta.operatorEmail}
            url={`mailto:${meta.operatorEmail}`}
          />
        </View>
      )}
      <GroupedCard>
        <SettingRow
          icon="refresh"
          label="Check again"
          isDisabled={checkStatus.isBusy}
          onPress={checkStatus.run}
        />
        <DownloadDataRow />
        <DeleteAccountRow />
      </GroupedCard>
      <SignOutButton />
    </ScrollScreen>
  );
};
