import { PREMIUM } from '@amikina/rules/perks';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';
import { useIsOffline } from '../../../store/runtimeContext';
import { BENEFITS } from '../catalogue';
import {
  findEntitlement,
  isPurchasable,
  listOffers,
  OFFER_AVAILABLE,
} from '../offers';
import { useClaimStore } from '../store/claimStore';
import { useShopStore } from '../store/shopStore';
import { CheckoutBar } from './CheckoutBar';
import { OfferCard } from './OfferCard';
import { ShopNotice } from './ShopNotice';
import { ShopPage } from './ShopPage';

const DEFAULT_HEADING = {
  title: 'Pay once, keep it',
  description: 'Two extras that never expire.',
};

const PREMIUM_HEADING = {
  title: 'It’s all yours',
  description: 'Thank you for supporting Amikina.',
};

export const Storefront = ({ benefit }) => {
  const me = useMe();
  const isOffline = useIsOffline();
  const claims = useClaimStore(state => state.claims);
  const {
    prices,
    priceStatus,
    operation,
    loadPrices,
    buyProduct,
    restorePurchases,
  } = useShopStore();
  const [chosenProduct, setChosenProduct] = useState(null);

  useEffect(() => {
    if (!isOffline) {
      loadPrices();
    }
  }, [loadPrices, isOffline]);

  const offers = listOffers({ me, claims, prices, benefit });
  const purchasableOffers = offers.filter(isPurchasable);
  // Once the chosen product is bought, nothing else is selected on her behalf.
  const selectedOffer = chosenProduct
    ? purchasableOffers.find(offer => offer.product === chosenProduct)
    : purchasableOffers[0];
  const isPriceLoading =
    !isOffline &&
    priceStatus === 'loading' &&
    offers.some(offer => offer.status === OFFER_AVAILABLE);
  const heading = findEntitlement(me, PREMIUM)
    ? PREMIUM_HEADING
    : (BENEFITS[benefit] ?? DEFAULT_HEADING);

  const handleSelect = product => {
    if (operation !== 'buying') {
      setChosenProduct(product);
    }
  };

  const handleBuy = () => {
    setChosenProduct(selectedOffer.product);
    buyProduct(selectedOffer.product);
  };

  return (
    <>
      <ShopPage>
        <View style={styles.heading}>
          <Text isHeading variant="title">
            {heading.title}
          </Text>
          <Text color="inkSoft">{heading.description}</Text>
        </View>
        <ShopNotice offers={offers} />
        {offers.map(offer => (
          <OfferCard
            key={offer.product}
            offer={offer}
            isSelected={offer === selectedOffer}
            isPriceLoading={isPriceLoading}
            onSelect={handleSelect}
          />
        ))}
        <Button
          tone="text"
          icon="refresh"
          label="Restore purchases"
          isBusy={operation === 'restoring'}
          isDisabled={isOffline || operation === 'buying'}
          onPress={restorePurchases}
        />
      </ShopPage>
      {(selectedOffer || isPriceLoading) && (
        <CheckoutBar offer={selectedOffer} onBuy={handleBuy} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
