import { Banner, VerificationBanner } from '../../../components/common';
import { useIsOffline } from '../../../store/runtimeContext';
import { useAnnouncement } from '../../../utils/useAnnouncement';
import {
  isPurchasable,
  OFFER_AVAILABLE,
  OFFER_AWAITING_PAYMENT,
  OFFER_CONFIRMING,
} from '../offers';
import { useShopStore } from '../store/shopStore';

const AnnouncedBanner = props => {
  useAnnouncement(props.text);
  return <Banner {...props} />;
};

/** The most important thing to know about `offers` right now, if anything. */
export const ShopNotice = ({ offers }) => {
  const isOffline = useIsOffline();
  const priceStatus = useShopStore(state => state.priceStatus);
  const loadPrices = useShopStore(state => state.loadPrices);
  const hasStatus = status => offers.some(offer => offer.status === status);

  if (hasStatus(OFFER_CONFIRMING)) {
    return (
      <AnnouncedBanner
        icon="shield-checkmark-outline"
        text="Your purchase is saved. It unlocks by itself as soon as we’ve confirmed it with the store."
      />
    );
  }
  if (hasStatus(OFFER_AWAITING_PAYMENT)) {
    return (
      <AnnouncedBanner
        icon="time-outline"
        text="Your purchase unlocks by itself as soon as the store has your payment."
      />
    );
  }
  if (!hasStatus(OFFER_AVAILABLE)) {
    return null;
  }
  if (isOffline && !offers.some(isPurchasable)) {
    return (
      <Banner
        tone="neutral"
        icon="pricetag-outline"
        text="Prices appear once you’re back online."
      />
    );
  }
  if (priceStatus === 'unavailable') {
    return (
      <AnnouncedBanner
        icon="alert-circle-outline"
        text="The store isn’t available right now."
        action={{ label: 'Try again', onPress: loadPrices }}
      />
    );
  }
  return (
    <VerificationBanner text="Your profile isn’t approved yet, so you can’t cheer or chat. You may want to wait before you pay." />
  );
};
