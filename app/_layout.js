import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { DialogHost } from '../src/components/common/DialogHost.js';
import { ToastHost } from '../src/components/common/ToastHost.js';
import { CrashBoundary } from '../src/components/shell/CrashBoundary.js';
import { RouteFrame } from '../src/components/shell/RouteFrame';
import { useLook } from '../src/hooks/useLook.js';
import { useReminderTaps } from '../src/hooks/useReminderTaps.js';

// Puts Month beneath any route that is opened directly.
export const unstable_settings = { anchor: 'index' };

const framed = ({ children }) => <RouteFrame>{children}</RouteFrame>;

export default function ScreenStack() {
  const theme = useLook();
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  useReminderTaps();

  return (
    <CrashBoundary>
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
