import { IMPORT_LIMITS } from '../../formats/importLimits.js';
import { runJob } from '../jobs.js';
import { failure } from '../results.js';

const MAX_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;
const SIGNATURE_BYTES = 4096;
export const UNREADABLE = 'importing.refusals.unreadable';

const loadReaders = () => import('../../formats/textFormats.js');

export const LIMITS_IN_WORDS = Object.fromEntries(
  Object.entries(IMPORT_LIMITS).map(([name, limit]) => [name, limit.toLocaleString('en-US')]),
);

export const refused = ({ refusal, line }) => ({
  refusal,
  ...failure(`importing.refusals.${refusal}`, { ...LIMITS_IN_WORDS, line }),
});

// Files that people may well bring, but that are not text.
function refusalOf(name, firstBytes) {
  const start = String.fromCharCode(...firstBytes);
  if (/^(%PDF|\x89PNG|\xFF\xD8\xFF|....ftyp)/s.test(start)) return 'picture';
  if (start.startsWith('{\\rtf')) return 'document';
  const isZip = start.startsWith('PK\x03\x04');
  if (!isZip && !start.startsWith('\xD0\xCF\x11\xE0')) return null;
  if (/\.(doc\w?|odt|pages|ppt\w?)$/i.test(name) || /word\/|ppt\//.test(start)) return 'document';
  const isWorkbook = /\.(xls\w|ods|numbers)$/i.test(name) || /Content_Types|xl\/w/.test(start);
  return isZip && !isWorkbook ? 'zip' : 'workbook';
}

async function sourceFrom({ store }, progress, name, read) {
  progress.expect(1);
  const source = await read(await loadReaders(), { today: store.getState().today, progress });
  return source.refusal ? { ...refused(source), name } : { source: { ...source, name } };
}

// Both change nothing, and give a `source` as formats/readImport.js describes it, with its `name`.
// With errors come the `refusal` and the file's `name`.
export const readChosenFile = (app, watcher) =>
  runJob(app, watcher, UNREADABLE, async (progress) => {
    const file = await app.device.files.pick();
    if (!file) return { cancelled: true };
    const { name, size, read } = file;
    async function readFile({ readImportBytes }, context) {
      const refusal = refusalOf(name, await read(0, SIGNATURE_BYTES));
      if (refusal || size > MAX_BYTES) return { refusal: refusal ?? 'tooLarge' };
      return readImportBytes(await read(0, size), context);
    }
    return sourceFrom(app, progress, name, readFile).finally(() => file.close());
  });

export const readPastedText = (app, text, watcher) =>
  runJob(app, watcher, UNREADABLE, (progress) =>
    sourceFrom(app, progress, '', ({ readImportText }, context) =>
      text.length > MAX_BYTES ? { refusal: 'tooLarge' } : readImportText(text, context),
    ),
  );
