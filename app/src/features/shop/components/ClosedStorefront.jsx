import { EmptyState } from '../../../components/common';
import { useMe } from '../../../store/meStore';
import { listOffers, OFFER_AVAILABLE } from '../offers';
import { OfferCard } from './OfferCard';
import { ShopPage } from './ShopPage';

/** The Shop of a build without Billing: what she owns, and nothing for sale. */
export const ClosedStorefront = () => {
  const me = useMe();
  const ownedOffers = listOffers({ me, claims: [], prices: {} }).filter(
    offer => offer.status !== OFFER_AVAILABLE,
  );

  return (
    <ShopPage>
      {ownedOffers.map(offer => (
        <OfferCard key={offer.product} offer={offer} />
      ))}
      <EmptyState
        icon="storefront-outline"
        title="The store isn’t available"
        hint="Nothing can be bought in this version of Amikina. Anything you already own stays yours."
      />
    </ShopPage>
  );
};
