/**
 * The schema's steps as SQL, numbered from 1 by their place. Add at the end, and never change one
 * that has been released.
 */
export const MIGRATIONS = [
  // 1: "ALDD" marks the file as ours.
  'PRAGMA application_id = 0x414c4444',
];
