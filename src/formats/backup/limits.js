const MB = 1024 ** 2;

// Plain zip counts bytes in 32 bits and entries in 16. The highest value of each means Zip64.
export const MAX_ZIP_BYTES = 2 ** 32 - 2;
export const MAX_ENTRIES = 2 ** 16 - 2;
export const MAX_DIRECTORY_BYTES = 16 * MB;

// An entry is held in memory whole. Ten years of records come to about 3 MB.
export const MAX_ENTRY_BYTES = 64 * MB;

// Photos hardly compress, so a small file that promises gigabytes of them is not a backup.
export const maxPhotoBytesIn = (zipBytes) => 2 * zipBytes + MAX_ENTRY_BYTES;
