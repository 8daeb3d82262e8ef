// A database file of its own, which no snapshot, restore or Undo of the log touches.
export { default as storage } from 'expo-sqlite/kv-store';
