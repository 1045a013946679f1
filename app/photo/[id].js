import { Stack, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { DialogHost } from '../../src/components/common/overlays/DialogHost.js';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { PhotoViewer } from '../../src/components/photo/PhotoViewer.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';
import { ThemeContext } from '../../src/hooks/useTheme.js';
import { THEMES } from '../../src/theme/themes.js';

// Dark in both themes, its dialog included.
export default function PhotoRoute() {
  const navigation = useNavigation();
  const { record } = useRouteRecord('photos');
  if (!record) return <NotFound />;
  return (
    <ThemeContext value={THEMES.dark}>
      {/* From iOS 26, a swipe to the previous photo would otherwise go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <StatusBar style="light" />
      <DialogHost>
        <PhotoViewer
          key={record.date}
          shown={record}
          onShow={(id) => navigation.setParams({ id })}
        />
      </DialogHost>
    </ThemeContext>
  );
}
