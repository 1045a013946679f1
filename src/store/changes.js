import { keyOf } from './schemas/index.js';

export const put = (kind, record) => ({ kind, key: keyOf(kind, record), record });

export const drop = (kind, key) => ({ kind, key: String(key), record: null });

export const setting = (name, value) => put('preferences', { name, value });
