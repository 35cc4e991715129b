import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { AD_SLOT_HEIGHT } from '../../../services/AdSlot';
import { useMeStore } from '../../../store/meStore';
import { useServices } from '../../../store/runtimeContext';
import { useShopEntry } from '../useShopEntry';

/** Takes part in the layout, so render it as the last child of a tab's Screen. */
export const AdBanner = ({ placement }) => {
  const { AdSlot } = useServices();
  const showAds = useMeStore(state => state.me.perks.showAds);
  const { canBuy, openShop } = useShopEntry();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const handleUnavailable = useCallback(() => setIsUnavailable(true), []);

  // The cleanup runs on blur, so the next visit to the tab requests an ad again.
  useFocusEffect(useCallback(() => () => setIsUnavailable(false), []));

  if (!AdSlot || !showAds || isUnavailable) {
    return null;
  }
  return (
    <View role="complementary" aria-label="Advertisement" style={styles.banner}>
      <View style={styles.slot}>
        <AdSlot placement={placement} onUnavailable={handleUnavailable} />
      </View>
      {canBuy && (
        <Touchable
          label="Remove ads"
          onPress={() => openShop('ads')}
          style={styles.action}
        >
          <Text
            variant="caption"
            weight="bold"
            color="accentStrong"
            align="center"
          >
            {'Remove\nads'}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  slot: { flex: 1, height: AD_SLOT_HEIGHT, overflow: 'hidden' },
  action: { justifyContent: 'center' },
});
