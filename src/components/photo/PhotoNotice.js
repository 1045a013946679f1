import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { Notice } from '../common/display/Notice.js';
import { RevealContext } from '../common/screens/ScreenScroll.js';

const NOTICES = {
  cameraDenied: { tone: 'warning', mendedInSettings: true },
  cameraRollDenied: { tone: 'warning', mendedInSettings: true },
  cameraRollFailed: { tone: 'warning' },
  dayFull: { tone: 'warning' },
  cameraFailed: { tone: 'error' },
  notAnImage: { tone: 'error' },
  onlyInCameraRoll: { tone: 'error' },
  notSaved: { tone: 'error' },
};

// Says what went wrong with the last shot, if anything did.
export function PhotoNotice({ outcome }) {
  const t = useT();
  const { openSystemSettings } = useApp().device;
  const reveal = use(RevealContext);
  const view = useRef(null);
  const notice = NOTICES[outcome];
  const title = notice && t(`photo.outcomes.${outcome}.title`);

  // It stands at the end of Day, often below the screen's edge.
  useEffect(() => {
    if (!title) return;
    reveal(view.current);
    AccessibilityInfo.announceForAccessibility(title);
  }, [reveal, title]);

  if (!notice) return null;
  const toSettings = { label: t('common.openSystemSettings'), onPress: openSystemSettings };
  return (
    <View ref={view} collapsable={false}>
      <Notice
        tone={notice.tone}
        title={title}
        message={t(`photo.outcomes.${outcome}.message`)}
        action={notice.mendedInSettings && openSystemSettings && toSettings}
      />
    </View>
  );
}
