import {
  AD_FREE,
  DEFAULT_RADIUS_KM,
  FREE_DAILY_CHEER_LIMIT,
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  PREMIUM,
} from '@amikina/rules/perks';

export const PRODUCT_DETAILS = {
  [PREMIUM]: { name: 'Premium', icon: 'sparkles' },
  [AD_FREE]: { name: 'Ad-free', icon: 'leaf' },
};

/** Keyed by the Shop route's `benefit` param. `isUnlocked` takes `me.perks`. */
export const BENEFITS = {
  cheers: {
    label: 'Unlimited cheers every day',
    title: 'Cheer without limits',
    description: `Premium lifts the limit of ${FREE_DAILY_CHEER_LIMIT} cheers a day.`,
    isUnlocked: perks => perks.hasUnlimitedCheers,
  },
  senders: {
    label: 'See who cheered you',
    title: 'See who’s waving',
    description: 'Premium shows the woman behind each cheer.',
    isUnlocked: perks => perks.seesCheerSenders,
  },
  radius: {
    label: `Search up to ${MAX_RADIUS_KM} km away`,
    title: 'Look further afield',
    description: `With Premium you choose ${MIN_RADIUS_KM} to ${MAX_RADIUS_KM} km instead of ${DEFAULT_RADIUS_KM}.`,
    isUnlocked: perks => perks.canChooseRadius,
  },
  ads: {
    label: 'No ads, anywhere',
    title: 'Amikina without ads',
    description: 'Either item removes them for good.',
    isUnlocked: perks => !perks.showAds,
  },
};
