import { StatusBar } from 'expo-status-bar';
import { NotFound } from '../../src/components/common/NotFound.js';
import { PhotoViewer } from '../../src/components/photo/PhotoViewer.js';
import { LookContext } from '../../src/hooks/useLook.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';
import { THEMES } from '../../src/theme/themes.js';

export default function PhotoRoute() {
  const { record } = useRouteRecord('photos');
  if (!record) return <NotFound />;
  return (
    <LookContext value={THEMES.dark}>
      <StatusBar style="light" />
      <PhotoViewer key={record.id} opened={record} />
    </LookContext>
  );
}
