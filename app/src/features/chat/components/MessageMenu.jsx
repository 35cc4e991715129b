import { useStore } from 'zustand';
import { MenuSheet } from '../../../components/common';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';
import { useOutbox } from '../store/sessionOutbox';

/** The props of `ReportSheet` that name `message`. */
export const toMessageReport = message => ({
  targetType: 'message',
  targetId: message.id,
  member: { id: message.senderId, firstName: message.senderName },
});

export const MessageMenu = ({
  message,
  isVisible,
  onOpenPhoto,
  onReport,
  onClose,
}) => {
  const { accountId, services, showToast } = useSession();
  const { store, removeEntry } = useOutbox();

  const copyText = useAction(async text => {
    await services.system.copyText(text);
    showToast('Copied');
  });

  // Until its photo is uploaded, an entry has never been sent.
  const isCancellable = useStore(store, state =>
    state.entries.some(
      entry =>
        entry.clientId === message.clientId &&
        entry.localPhoto &&
        !entry.photoId,
    ),
  );

  const items = [
    message.text && {
      label: 'Copy text',
      icon: 'copy-outline',
      onPress: () => copyText.run(message.text),
    },
    message.meetSuggestion && {
      label: 'Copy place',
      icon: 'copy-outline',
      onPress: () => copyText.run(message.meetSuggestion.place),
    },
    message.photo && {
      label: 'View photo',
      icon: 'expand-outline',
      onPress: () => onOpenPhoto(message.photo),
    },
    isCancellable && {
      label: 'Cancel sending',
      icon: 'close-circle-outline',
      isDanger: true,
      onPress: () => removeEntry(message.clientId),
    },
    message.senderId !== accountId && {
      label: 'Report message',
      icon: 'flag-outline',
      isDanger: true,
      onPress: () => onReport(toMessageReport(message)),
    },
  ];

  return (
    <MenuSheet
      isVisible={isVisible}
      title="Message options"
      items={items}
      onClose={onClose}
    />
  );
};
