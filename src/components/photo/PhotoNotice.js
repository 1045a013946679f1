import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { Notice } from '../common/display/Notice.js';
import { RevealContext } from '../common/screens/ScreenScroll.js';

const MENDED_IN_SETTINGS = ['cameraDenied', 'cameraRollDenied'];
const MILD = [...MENDED_IN_SETTINGS, 'cameraRollFailed', 'dayFull'];

// `problem` has a key of `photo.problems`.
export function PhotoNotice({ problem }) {
  const t = useT();
  const { openSystemSettings } = useApp().device;
  const reveal = use(RevealContext);
  const view = useRef(null);
  const name = problem.key.split('.').at(-1);
  const title = t(`photo.problemTitles.${name}`);
  const toSettings = { label: t('common.openSystemSettings'), onPress: openSystemSettings };

  // It stands at the end of Day, often below the screen's edge.
  useEffect(() => {
    reveal?.(view.current);
    AccessibilityInfo.announceForAccessibility(title);
  }, [reveal, title]);

  return (
    <View ref={view} collapsable={false}>
      <Notice
        tone={MILD.includes(name) ? 'warning' : 'error'}
        title={title}
        message={t(problem.key)}
        action={MENDED_IN_SETTINGS.includes(name) && openSystemSettings && toSettings}
      />
    </View>
  );
}
