import { AD_FREE, derivePerks, PREMIUM } from '@amikina/rules/perks';
import { BENEFITS, PRODUCT_DETAILS } from './catalogue';

export const OFFER_AVAILABLE = 'available';
export const OFFER_AWAITING_PAYMENT = 'awaitingPayment';
export const OFFER_CONFIRMING = 'confirming';
export const OFFER_OWNED = 'owned';
export const OFFER_INCLUDED = 'included';

export const findEntitlement = (me, product) =>
  me.entitlements.find(entitlement => entitlement.product === product);

/** `claims` are the purchases that the server has not answered finally. */
export const getOfferStatus = (product, me, claims) => {
  if (findEntitlement(me, product)) {
    return OFFER_OWNED;
  }
  const claim = claims.find(candidate => candidate.product === product);
  if (claim) {
    return claim.isPaymentPending ? OFFER_AWAITING_PAYMENT : OFFER_CONFIRMING;
  }
  const isCoveredByPremium =
    product === AD_FREE &&
    getOfferStatus(PREMIUM, me, claims) !== OFFER_AVAILABLE;
  return isCoveredByPremium ? OFFER_INCLUDED : OFFER_AVAILABLE;
};

const listBenefits = (product, firstBenefit) => {
  const perks = derivePerks([product]);
  const benefits = Object.keys(BENEFITS).filter(benefit =>
    BENEFITS[benefit].isUnlocked(perks),
  );
  return [
    ...benefits.filter(benefit => benefit === firstBenefit),
    ...benefits.filter(benefit => benefit !== firstBenefit),
  ];
};

/** The Shop's cards. The cheapest product that unlocks `benefit` comes first. */
export const listOffers = ({ me, claims, prices, benefit }) =>
  (benefit === 'ads' ? [AD_FREE, PREMIUM] : [PREMIUM, AD_FREE]).map(
    product => ({
      ...PRODUCT_DETAILS[product],
      product,
      status: getOfferStatus(product, me, claims),
      priceText: prices[product],
      purchasedAt: findEntitlement(me, product)?.purchasedAt,
      benefits: listBenefits(product, benefit),
    }),
  );

export const isPurchasable = offer =>
  offer.status === OFFER_AVAILABLE && Boolean(offer.priceText);
