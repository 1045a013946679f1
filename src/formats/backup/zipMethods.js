const KB = 1024;

// Each has its `number` in a zip, and how much of an entry is handled between two pauses.
export const STORED = { number: 0, pieceBytes: 256 * KB };

// Deflating is slow, and inflating can grow a piece a thousandfold.
export const DEFLATED = { number: 8, pieceBytes: 16 * KB };
