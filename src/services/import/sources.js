import { IMPORT_LIMITS } from '../../formats/importLimits.js';

const MAX_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;
const SIGNATURE_BYTES = 64;

const loadReaders = () => import('../../formats/textFormats.js');

// Files that people may well bring, but that are not text.
function refusalOf(name, firstBytes) {
  const start = String.fromCharCode(...firstBytes);
  if (start.startsWith('\xD0\xCF\x11\xE0')) return 'workbook';
  if (start.startsWith('PK\x03\x04')) {
    const isWorkbook = /\.(xls\w|ods|numbers)$/i.test(name) || /Content_Types|xl\//.test(start);
    return isWorkbook ? 'workbook' : 'zip';
  }
  return /^(%PDF|\x89PNG|\xFF\xD8\xFF|....ftyp)/s.test(start) ? 'picture' : null;
}

async function readFile({ name, size, read }, today) {
  const refusal =
    refusalOf(name, await read(0, SIGNATURE_BYTES)) ?? (size > MAX_BYTES && 'tooLarge');
  if (refusal) return { refusal };
  const { readImportBytes } = await loadReaders();
  return readImportBytes(await read(0, size), today);
}

// Both give what `readImportText` gives, and change nothing. A file also has its `name`,
// and null stands for a picker that was cancelled.
export async function readChosenFile({ device, store, report }, onChosen) {
  try {
    const file = await device.files.pick();
    if (!file) return null;
    onChosen?.();
    const source = await readFile(file, store.getState().today).finally(() => file.close());
    return { ...source, name: file.name };
  } catch (error) {
    report(error);
    return { refusal: 'unreadable' };
  }
}

export async function readPastedText({ store, report }, text) {
  if (text.length > MAX_BYTES) return { refusal: 'tooLarge' };
  const readers = await loadReaders().catch(report);
  return readers?.readImportText(text, store.getState().today) ?? { refusal: 'unreadable' };
}
