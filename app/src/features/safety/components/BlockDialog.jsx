import { ConfirmDialog } from '../../../components/common';
import { useBlockMember } from '../store/useBlockMember';

/** `member` is `{ id, firstName }`, and may be null while the dialog is hidden. */
export const BlockDialog = ({ isVisible, member, onClose, onBlocked }) => {
  const block = useBlockMember(member, () => {
    onClose();
    onBlocked?.();
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDanger
      title={`Block ${member?.firstName}?`}
      message="You won’t see each other on Amikina, she can’t write to you, and any meeting you’ve agreed is cancelled. We won’t tell her that you blocked her."
      confirmLabel="Block"
      isBusy={block.isBusy}
      onConfirm={block.run}
      onCancel={onClose}
    />
  );
};
