import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { useMeStore } from '../../../store/meStore';
import { BENEFITS } from '../catalogue';
import { useShopEntry } from '../useShopEntry';

/** Leads to the Shop. Renders nothing once `benefit` is unlocked, or without Billing. */
export const PremiumLockedRow = ({ benefit, style }) => {
  const { label, isUnlocked } = BENEFITS[benefit];
  const hasBenefit = useMeStore(state => isUnlocked(state.me.perks));
  const { canBuy, openShop } = useShopEntry();

  if (hasBenefit || !canBuy) {
    return null;
  }
  return (
    <Touchable
      label={`${label} with Premium`}
      onPress={() => openShop(benefit)}
      style={[styles.row, style]}
    >
      <View style={styles.iconTile}>
        <Icon name="lock-closed" size={18} color="premium" />
      </View>
      <View style={styles.texts}>
        <Text variant="small" weight="bold" color="notice">
          {label}
        </Text>
        <Text variant="caption" color="inkSoft">
          With Premium, paid once
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="notice" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.noticeEdge,
    borderRadius: radii.control,
    backgroundColor: palette.premiumSoft,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: palette.page,
  },
  texts: { flex: 1 },
});
