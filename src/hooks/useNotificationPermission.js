import { useAppState } from './useApp.js';

// 'granted', 'denied', 'undetermined' or 'unavailable'. It is unknown for a moment after launch.
export const useNotificationPermission = () => useAppState((state) => state.notificationPermission);
