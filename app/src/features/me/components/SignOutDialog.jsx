import { ConfirmDialog } from '../../../components/common';
import { useSignInStore } from '../../../store/runtimeContext';
import { formatCount } from '../../../utils/text';
import { useAction } from '../../../utils/useAction';

const DEFAULT_MESSAGE =
  'Your profile and chats will be here when you sign in again.';

const describeUnsentMessages = count =>
  `${formatCount(count, 'message hasn’t', 'messages haven’t')} been sent yet, and will be lost if you sign out now.`;

export const SignOutDialog = ({
  isVisible,
  message = DEFAULT_MESSAGE,
  onClose,
}) => {
  const { signOut, countUnsentMessages } = useSignInStore();
  const { run, isBusy } = useAction(signOut);
  const unsentCount = isVisible ? countUnsentMessages() : 0;

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Sign out?"
      message={unsentCount > 0 ? describeUnsentMessages(unsentCount) : message}
      confirmLabel="Sign out"
      isDanger={unsentCount > 0}
      isBusy={isBusy}
      onConfirm={run}
      onCancel={onClose}
    />
  );
};
