import { photosApart } from '../../calendar/items.js';
import { useDay } from '../../hooks/useAgenda.js';

// In the order that they were taken.
export const usePhotosOn = (date) => photosApart(useDay(date).items).photos;
