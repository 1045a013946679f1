import { useDay } from '../../hooks/useAgenda.js';

// In the order that they were taken.
export const usePhotosOn = (date) =>
  useDay(date).items.flatMap(({ kind, record }) => (kind === 'photo' ? [record] : []));
