import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { useIsOffline } from '../../../store/runtimeContext';
import { useShopStore } from '../store/shopStore';

/** `offer` is undefined while the prices load. */
export const CheckoutBar = ({ offer, onBuy }) => {
  const isOffline = useIsOffline();
  const operation = useShopStore(state => state.operation);

  return (
    <View style={styles.bar}>
      <Text variant="caption" color="inkFaint" align="center">
        {isOffline
          ? 'You can buy once you’re back online.'
          : 'Paid once. No subscription, nothing to cancel.'}
      </Text>
      <Button
        tone="headline"
        label={
          offer ? `Buy ${offer.name} for ${offer.priceText}` : 'Loading prices'
        }
        isBusy={!offer || operation === 'buying'}
        isDisabled={isOffline || operation === 'restoring'}
        onPress={onBuy}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.page,
  },
});
