import { FREE_DAILY_CHEER_LIMIT } from '@amikina/rules/perks';
import { DAILY_CAP } from '@amikina/rules/refusals';
import { useStore } from 'zustand';
import { Banner, Button, Sheet, Text } from '../../../components/common';
import { useSession } from '../../../store/sessionContext';
import { formatTime } from '../../../utils/dates';
import { useShopEntry } from '../../shop/useShopEntry';
import { useStoredAllowance } from '../store/cheerLists';
import { useCheerStore } from '../store/cheerStore';

export const DailyCapSheet = () => {
  const { canBuy, openShop } = useShopEntry();
  const isVisible = useCheerStore(state => state.isCapSheetVisible);
  const setVisible = useCheerStore(state => state.setCapSheetVisible);
  // The resource's own hook needs a screen around it, and this is an overlay.
  const resetsAt = useStore(
    useStoredAllowance.getStore(useSession()),
    state => state.data?.resetsAt,
  );

  const handleClose = () => setVisible(false);
  const handleOpenShop = () => {
    handleClose();
    openShop('cheers');
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={DAILY_CAP.message}
      onClose={handleClose}
      footer={
        <>
          {canBuy && (
            <Button
              label="Get unlimited cheers"
              tone="headline"
              icon="sparkles"
              onPress={handleOpenShop}
            />
          )}
          <Button label="Got it" tone="secondary" onPress={handleClose} />
        </>
      }
    >
      {Boolean(resetsAt) && (
        <Banner
          tone="blush"
          icon="time-outline"
          text={`You get ${FREE_DAILY_CHEER_LIMIT} new cheers at ${formatTime(resetsAt)}.`}
        />
      )}
      <Text color="inkSoft">
        You can still browse and chat, and the cheers you’ve received will wait
        for you.
      </Text>
    </Sheet>
  );
};
