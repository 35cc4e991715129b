import { getNotificationSettings } from '../../../services/notificationsApi';
import { defineCachedResource } from '../../../store/cachedResource';

export const useNotificationSettings = defineCachedResource({
  name: 'notifications.settings',
  fetchData: getNotificationSettings,
});
