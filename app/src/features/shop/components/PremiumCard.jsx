import { AD_FREE, PREMIUM } from '@amikina/rules/perks';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';
import { formatDate } from '../../../utils/dates';
import { findEntitlement } from '../offers';
import { useShopEntry } from '../useShopEntry';
import { BrandFill } from './BrandFill';

const describeMembership = (me, canBuy) => {
  const premium = findEntitlement(me, PREMIUM);
  const adFree = findEntitlement(me, AD_FREE);
  if (canBuy && !premium) {
    return {
      overline: adFree ? 'You have Ad-free' : 'Pay once, keep it',
      title: 'Get Premium',
      detail: 'Cheer without limits, see who cheered you and search further.',
    };
  }
  const entitlement = premium ?? adFree;
  return (
    entitlement && {
      overline: 'Thank you',
      title: premium ? 'You have Premium' : 'You have Ad-free',
      detail: `Yours since ${formatDate(entitlement.purchasedAt)}`,
    }
  );
};

/** What she owns, or an invitation to the Shop. Renders nothing when neither applies. */
export const PremiumCard = ({ style }) => {
  const { canBuy, openShop } = useShopEntry();
  const membership = describeMembership(useMe(), canBuy);

  if (!membership) {
    return null;
  }
  return (
    <Touchable
      label={`${membership.title}. ${membership.detail}`}
      onPress={() => openShop()}
      style={[styles.card, style]}
    >
      <BrandFill />
      <View style={styles.texts}>
        <View style={styles.overline}>
          <Icon name="sparkles" size={14} color="onAccent" />
          <Text variant="overline" color="onAccent" style={styles.overlineText}>
            {membership.overline}
          </Text>
        </View>
        <Text variant="heading" color="onAccent">
          {membership.title}
        </Text>
        <Text variant="small" color="onAccent">
          {membership.detail}
        </Text>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={20} color="onAccent" />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.photo,
    backgroundColor: palette.plum,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: spacing.xs },
  overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  overlineText: { flexShrink: 1 },
  chevron: {
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: palette.frost,
  },
});
