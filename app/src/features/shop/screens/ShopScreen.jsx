import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BarHeader, Screen } from '../../../components/common';
import { useMeStore } from '../../../store/meStore';
import { BENEFITS } from '../catalogue';
import { ClosedStorefront } from '../components/ClosedStorefront';
import { Storefront } from '../components/Storefront';
import { useShopEntry } from '../useShopEntry';

/** Goes back when the `benefit` that she came for becomes hers. */
const useReturnOnUnlock = (navigation, benefit) => {
  const isFocused = useIsFocused();
  const isUnlocked = useMeStore(state =>
    Boolean(BENEFITS[benefit]?.isUnlocked(state.me.perks)),
  );
  const [wasUnlockedOnEntry] = useState(isUnlocked);
  const shouldReturn = isFocused && isUnlocked && !wasUnlockedOnEntry;

  useEffect(() => {
    if (shouldReturn) {
      navigation.goBack();
    }
  }, [navigation, shouldReturn]);
};

export const ShopScreen = ({ navigation, route }) => {
  const benefit = route.params?.benefit;
  const { canBuy } = useShopEntry();
  useReturnOnUnlock(navigation, benefit);

  return (
    <Screen header={<BarHeader title="Shop" />}>
      {canBuy ? <Storefront benefit={benefit} /> : <ClosedStorefront />}
    </Screen>
  );
};
