import { PREMIUM } from '@amikina/rules/perks';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { BENEFITS } from '../catalogue';
import { isPurchasable, OFFER_AVAILABLE, OFFER_OWNED } from '../offers';
import { BrandFill } from './BrandFill';
import { OfferStatus } from './OfferStatus';

const BenefitRow = ({ benefit, isFilled }) => (
  <View style={styles.benefit}>
    <View style={[styles.tick, isFilled && styles.filledTick]}>
      <Icon
        name="checkmark"
        size={14}
        color={isFilled ? 'onAccent' : 'accentStrong'}
      />
    </View>
    <Text
      weight="semibold"
      color={isFilled ? 'onAccent' : 'ink'}
      style={styles.fill}
    >
      {BENEFITS[benefit].label}
    </Text>
  </View>
);

const OfferPrice = ({ priceText, isLoading, isFilled }) => {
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
      <Text variant="title" color={isFilled ? 'onAccent' : 'ink'}>
        {priceText}
      </Text>
      <Text variant="small" color={isFilled ? 'onAccent' : 'inkSoft'}>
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
  const isFilled =
    isSelected || (offer.product === PREMIUM && offer.status === OFFER_OWNED);
  const cardStyle = [styles.card, isFilled && styles.filledCard];
  const content = (
    <>
      {isFilled && <BrandFill />}
      <View style={styles.header}>
        <View style={[styles.iconTile, isFilled && styles.filledIconTile]}>
          <Icon name={offer.icon} size={18} />
        </View>
        <Text
          variant="subheading"
          color={isFilled ? 'onAccent' : 'ink'}
          style={styles.fill}
        >
          {offer.name}
        </Text>
        {isPurchasable(offer) && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'onAccent' : 'outlineStrong'}
            size={26}
          />
        )}
      </View>
      {isAvailable ? (
        <OfferPrice
          priceText={offer.priceText}
          isLoading={isPriceLoading}
          isFilled={isFilled}
        />
      ) : (
        <OfferStatus offer={offer} />
      )}
      <View style={styles.benefits}>
        {offer.benefits.map(benefit => (
          <BenefitRow key={benefit} benefit={benefit} isFilled={isFilled} />
        ))}
      </View>
    </>
  );

  if (!isPurchasable(offer)) {
    return <View style={cardStyle}>{content}</View>;
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={describeOffer(offer)}
      onPress={() => onSelect(offer.product)}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
};

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.xl - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.outline,
    borderRadius: radii.photo,
    backgroundColor: palette.page,
    overflow: 'hidden',
  },
  filledCard: {
    padding: spacing.xl,
    borderWidth: 0,
    backgroundColor: palette.plum,
  },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: palette.blush,
  },
  filledIconTile: { backgroundColor: palette.page },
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
  benefits: { gap: spacing.sm, marginTop: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palette.blush,
  },
  filledTick: { backgroundColor: palette.frost },
});
