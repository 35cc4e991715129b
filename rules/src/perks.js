export const AD_FREE = 'ad_free';
export const PREMIUM = 'premium';
export const PRODUCTS = [AD_FREE, PREMIUM];

export const FREE_DAILY_CHEER_LIMIT = 10;
export const DEFAULT_RADIUS_KM = 25;
export const MIN_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 200;

/** Maps the `products` that a member owns to what they unlock. */
export const derivePerks = products => {
  const hasPremium = products.includes(PREMIUM);
  return {
    showAds: !hasPremium && !products.includes(AD_FREE),
    hasUnlimitedCheers: hasPremium,
    seesCheerSenders: hasPremium,
    canChooseRadius: hasPremium,
  };
};

export const getEffectiveRadiusKm = (perks, chosenRadiusKm) =>
  perks.canChooseRadius ? chosenRadiusKm : DEFAULT_RADIUS_KM;
