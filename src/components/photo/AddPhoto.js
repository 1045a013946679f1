import { StyleSheet, View } from 'react-native';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { choosePhoto, takePhoto } from '../../services/photos/photos.js';
import { DAY_FULL, isDayFull } from '../../services/photos/photoSaving.js';
import { GAP } from '../../theme/tokens.js';
import { PhotoNotice } from './PhotoNotice.js';
import { SourceTile } from './SourceTile.js';
import { useAddPhoto } from './useAddPhoto.js';

const SOURCES = [
  { service: takePhoto, icon: 'camera-outline', label: 'photo.take' },
  { service: choosePhoto, icon: 'images-outline', label: 'photo.choose' },
];

// The buttons that add a photo to a day, and what went wrong with the last one.
// `onAdded(photo)` is called only when there is nothing to tell the user.
export function AddPhoto({ date, onAdded }) {
  const t = useT();
  const hasRoom = useData((data) => !isDayFull(data, date));
  const { add, running, problem } = useAddPhoto(date, onAdded);
  const isMended = hasRoom && problem === DAY_FULL.errors.general;

  return (
    <View style={styles.stack}>
      <View style={styles.tiles}>
        {hasRoom || running ? (
          SOURCES.map(({ service, icon, label }) => (
            <SourceTile
              key={label}
              icon={icon}
              label={t(label)}
              busy={running === service}
              onPress={() => add(service)}
            />
          ))
        ) : (
          <SourceTile icon="camera-outline" label={t('photo.limit')} />
        )}
      </View>
      {problem && !isMended && <PhotoNotice problem={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: GAP.small },
  // They grow into height that a sheet has to spare.
  tiles: {
    maxHeight: 200,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: GAP.small,
  },
});
