import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useIsOffline } from '../../../store/runtimeContext';

/**
 * The skip and cheer discs, and a third with the props in `extraAction`.
 * `isLocked` ignores presses without dimming, so that a double tap cannot
 * decide on the next card.
 */
export const DecisionButtons = ({
  member,
  isCompact,
  isLocked = false,
  extraAction,
  onSkip,
  onCheer,
  style,
}) => {
  const isOffline = useIsOffline();
  const [smallSize, largeSize] = isCompact ? [44, 56] : [56, 72];
  return (
    <View style={[styles.row, style]}>
      <IconDisc
        icon="close"
        color="skip"
        size={smallSize}
        label={`Skip ${member.firstName}`}
        isDisabled={isOffline}
        disabled={isOffline || isLocked}
        onPress={onSkip}
      />
      <IconDisc
        icon="wave"
        tone="accent"
        size={largeSize}
        label={`Cheer ${member.firstName}`}
        isDisabled={isOffline}
        disabled={isOffline || isLocked}
        onPress={onCheer}
      />
      <IconDisc color="plum" size={smallSize} {...extraAction} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
