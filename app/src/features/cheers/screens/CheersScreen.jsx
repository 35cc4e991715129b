import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Screen,
  SegmentedControl,
  TabHeader,
  VerificationBanner,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { ReceivedCheers } from '../components/ReceivedCheers';
import { SentCheers } from '../components/SentCheers';
import { useCheerGate } from '../store/useCheerGate';

const SEGMENT_OPTIONS = [
  { value: 'received', label: 'Received' },
  { value: 'sent', label: 'Sent' },
];

export const CheersScreen = () => {
  const [section, setSection] = useState('received');
  const { allowanceText } = useCheerGate();

  return (
    <Screen header={<TabHeader title="Cheers" subtitle={allowanceText} />}>
      <View style={styles.controls}>
        <SegmentedControl
          options={SEGMENT_OPTIONS}
          value={section}
          onChange={setSection}
        />
        <VerificationBanner />
      </View>
      {section === 'received' ? <ReceivedCheers /> : <SentCheers />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
