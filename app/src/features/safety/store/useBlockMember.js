import { blockMember } from '../../../services/safetyApi';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';

/** An action that blocks `member`, calls `onBlocked` and purges her from the caches. */
export const useBlockMember = (member, onBlocked) => {
  const session = useSession();
  return useAction(async () => {
    await blockMember(session.client, member.id);
    onBlocked();
    session.hideMember(member.id);
    session.showToast(`${member.firstName} is blocked`);
  });
};
