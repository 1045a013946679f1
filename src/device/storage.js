import { openDatabaseAsync } from 'expo-sqlite';
import { createSqliteStorage } from './sqliteStorage.js';

export const createStorage = () => createSqliteStorage(() => openDatabaseAsync('tsukimekuri.db'));
