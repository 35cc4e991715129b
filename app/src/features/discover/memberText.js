import { findInterest } from '@amikina/rules/interests';

/** Returns her catalogue entries with `isShared`, the shared ones first. */
export const listInterests = ({ interests, sharedInterests }) =>
  [...new Set([...sharedInterests, ...interests])]
    .map(findInterest)
    .filter(Boolean)
    .map(interest => ({
      ...interest,
      isShared: sharedInterests.includes(interest.key),
    }));

export const listSharedInterests = member =>
  listInterests(member).filter(interest => interest.isShared);

export const formatDistance = distanceKm =>
  distanceKm === 0 ? 'In town' : `${distanceKm} km away`;

/** Returns a sentence such as "You share Hiking, Coffee and Books", or ''. */
export const describeSharedInterests = member => {
  const labels = listSharedInterests(member).map(interest => interest.label);
  if (labels.length === 0) {
    return '';
  }
  const lastLabel = labels.pop();
  return labels.length === 0
    ? `You share ${lastLabel}`
    : `You share ${labels.join(', ')} and ${lastLabel}`;
};

/** The accessibility label of her card or row. */
export const describeMember = member =>
  [
    `${member.firstName}, ${member.age}`,
    `${member.city.name}, ${formatDistance(member.distanceKm)}`,
    member.isMum && 'Mum',
    describeSharedInterests(member),
  ]
    .filter(Boolean)
    .join('. ');
