import { Banner } from '../../../components/common';
import { useAction } from '../../../utils/useAction';
import { useNotificationPermission } from '../store/useNotificationPermission';

/** Renders only while the system withholds the notification permission. */
export const PermissionBanner = ({ text }) => {
  const { isGranted, requestPermission } = useNotificationPermission();
  const request = useAction(requestPermission);
  return isGranted === false ? (
    <Banner
      icon="notifications-off-outline"
      text={text}
      action={{ label: 'Turn on', onPress: request.run }}
    />
  ) : null;
};
