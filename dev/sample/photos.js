import { addDays, localInstant } from '../../src/utils/dates.js';
import { canPaint, paintJpeg } from './paint.js';
import { SCENES } from './scenes.js';

// Writes the files and gives their records. Only a browser can paint them; a phone has a camera.
export async function writeSamplePhotos(photoFiles, today, say) {
  if (!canPaint) return [];
  const shots = [
    ['fuji', -5, '07:05', say('Fuji from the train', '車窓から見えた富士山')],
    ['shrine', -5, '11:30', say('The shrine on the hill', '丘の上の神社')],
    ['sea', -5, '16:40', ''],
    ['moon', -1, '19:15', say('On the way home', '帰り道の月')],
  ];
  return Promise.all(
    shots.map(async ([scene, days, time, caption]) => {
      const date = addDays(today, days);
      const fileName = `sample-${scene}.jpg`;
      await photoFiles.write(fileName, await paintJpeg(SCENES[scene]));
      const takenAt = new Date(localInstant(date, time)).toISOString();
      return { date, fileName, source: 'camera', cameraRollId: null, caption, takenAt };
    }),
  );
}
