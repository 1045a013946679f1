import { EMPTY_DATA } from './data.js';

// All that the store holds. Only `data` is stored; the rest lasts as long as the app runs.
export const INITIAL_STATE = {
  // 'loading', 'ready', 'unreadable', 'notUpgraded' or 'newer'.
  status: 'loading',
  data: EMPTY_DATA,
  // How the writing of the latest change stands: 'done', 'underWay' or 'failed'.
  saving: 'done',
  savedAt: null,
  // Fields that hold typed text which is not in `data` yet.
  typingCount: 0,

  today: null,
  utcOffset: null,
  deviceLanguage: null,

  // 'granted', 'denied', 'undetermined' or 'unavailable', and null for a moment after launch.
  notificationPermission: null,
  // `{ complete }`, anew each time that the pending reminders have been replaced.
  lastRebuild: null,
  // What `recoverPhoto` gave after Android had closed the screens behind the camera.
  recoveredPhoto: null,
  // The draft that quick add hands to the event form, until the form has opened.
  begunEvent: null,
  // Null outside stamp mode. Else `{ from }`: the day that Month is to turn to, or null.
  stamping: null,
  // The year that the list of company holidays was turned to.
  companyHolidayYear: null,
};

export const hasUnsaved = ({ saving, typingCount }) => saving !== 'done' || typingCount > 0;
