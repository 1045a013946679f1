import { Stack } from 'expo-router';
import { useReducedMotion } from '../src/components/common/gestures';
import { DialogHost } from '../src/components/common/overlays/DialogHost.js';
import { ToastHost } from '../src/components/common/overlays/ToastHost.js';
import { usePhotoRecovery } from '../src/components/photo/usePhotoRecovery.js';
import { useReminderTaps } from '../src/components/reminders/useReminderTaps.js';
import { CrashBoundary } from '../src/components/shell/CrashBoundary.js';
import { CrashNotice } from '../src/components/shell/CrashNotice.js';
import { RouteFrame } from '../src/components/shell/RouteFrame';
import { useApp } from '../src/hooks/useApp.js';
import { useTheme } from '../src/hooks/useTheme.js';

// Puts Month beneath any route that is opened directly.
export const unstable_settings = { anchor: 'index' };

const framed = ({ children }) => <RouteFrame>{children}</RouteFrame>;

export default function ScreenStack() {
  const theme = useTheme();
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  useReminderTaps();
  usePhotoRecovery();

  return (
    <CrashBoundary app={useApp()} Notice={CrashNotice}>
      <ToastHost>
        <DialogHost>
          <Stack
            screenLayout={framed}
            screenOptions={{ headerShown: false, animation, contentStyle: theme.fill.page }}
          />
        </DialogHost>
      </ToastHost>
    </CrashBoundary>
  );
}
