import { useSession } from '../../store/sessionContext';

/**
 * `openShop(benefit?)` opens the Shop with that benefit first. Show no
 * invitation to buy unless `canBuy` is true.
 */
export const useShopEntry = () => {
  const { services, navigate } = useSession();
  return {
    canBuy: Boolean(services.billing),
    openShop: benefit => navigate('Shop', { benefit }),
  };
};
