import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { BENEFITS } from '../catalogue';
import { isPurchasable, OFFER_AVAILABLE } from '../offers';
import { BrandFill } from './BrandFill';
import { OfferStatus } from './OfferStatus';

const BenefitRow = ({ benefit, isSelected }) => (
  <View style={styles.benefit}>
    <View style={[styles.tick, isSelected && styles.selectedTick]}>
      <Icon
        name="checkmark"
        size={14}
        color={isSelected ? 'onAccent' : 'accentStrong'}
      />
    </View>
    <Text
      weight="semibold"
      color={isSelected ? 'onAccent' : 'ink'}
      style={styles.fill}
    >
      {BENEFITS[benefit].label}
    </Text>
  </View>
);

const OfferPrice = ({ priceText, isLoading, isSelected }) => {
  if (!priceText) {
    return isLoading ? (
      <View style={styles.pricePlaceholder} />
    ) : (
      <Text variant="small" color="inkSoft">
        Price not available
      </Text>
    );
  }
  return (
    <View style={styles.price}>
      <Text variant="title" color={isSelected ? 'onAccent' : 'ink'}>
        {priceText}
      </Text>
      <Text variant="small" color={isSelected ? 'onAccent' : 'inkSoft'}>
        one-time
      </Text>
    </View>
  );
};

const describeOffer = ({ name, priceText, benefits }) =>
  [
    `${name}, ${priceText}, one-time`,
    ...benefits.map(benefit => BENEFITS[benefit].label),
  ].join('. ');

/** A radio button while the offer can be bought, and otherwise a plain card. */
export const OfferCard = ({
  offer,
  isSelected = false,
  isPriceLoading,
  onSelect,
}) => {
  const isAvailable = offer.status === OFFER_AVAILABLE;
  const content = (
    <>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="subheading" color={isSelected ? 'onAccent' : 'ink'}>
            {offer.name}
          </Text>
          {isAvailable ? (
            <OfferPrice
              priceText={offer.priceText}
              isLoading={isPriceLoading}
              isSelected={isSelected}
            />
          ) : (
            <OfferStatus offer={offer} />
          )}
        </View>
        <View style={[styles.iconTile, isSelected && styles.selectedIconTile]}>
          <Icon name={offer.icon} size={22} />
        </View>
      </View>
      <View style={styles.benefits}>
        {offer.benefits.map(benefit => (
          <BenefitRow key={benefit} benefit={benefit} isSelected={isSelected} />
        ))}
      </View>
    </>
  );

  if (!isPurchasable(offer)) {
    return <View style={styles.card}>{content}</View>;
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={describeOffer(offer)}
      onPress={() => onSelect(offer.product)}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {isSelected && <BrandFill />}
      {content}
    </Touchable>
  );
};

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.xl - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.outline,
    borderRadius: radii.photo,
    backgroundColor: palette.page,
    overflow: 'hidden',
  },
  selectedCard: {
    padding: spacing.xl,
    borderWidth: 0,
    backgroundColor: palette.plum,
  },
  fill: { flex: 1 },
  header: { flexDirection: 'row', gap: spacing.md },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: palette.blush,
  },
  selectedIconTile: { backgroundColor: palette.page },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  pricePlaceholder: {
    width: 120,
    height: 26,
    marginVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: palette.hairline,
  },
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palette.blush,
  },
  selectedTick: { backgroundColor: palette.frost },
});
