// Each is far above what a town, a company or ten years of a personal calendar brings.
export const IMPORT_LIMITS = {
  megabytes: 16,
  rows: 20_000,
  cells: 500_000,
  charactersInRow: 100_000,
  categories: 50,
  events: 50_000,
  dates: 100_000,
  charactersInNotes: 16_000_000,
  daysInRange: 366,
  daysSearched: 2_000_000,
};

// How far ahead a repeat is written out when it cannot stay a rule.
export const LISTED_DAYS = 731;
