import Sqlite from 'better-sqlite3';

import { migrate } from '../../server/db/migrate';

const STEPS = ['CREATE TABLE boats (name TEXT)', "INSERT INTO boats VALUES ('Tern')"];

let db;
beforeEach(() => (db = new Sqlite(':memory:')));
afterEach(() => db.close());

const boats = () => db.prepare('SELECT name FROM boats').pluck().all();

test('each step runs once, in order', () => {
  for (const steps of [STEPS.slice(0, 1), STEPS, STEPS]) migrate(db, steps);
  expect(boats()).toEqual(['Tern']);
});

test('a failing step leaves the file as it was', () => {
  migrate(db, STEPS.slice(0, 1));
  expect(() => migrate(db, [...STEPS, 'DROP TABLE ships'])).toThrow('no such table');
  expect(boats()).toEqual([]);
  migrate(db, STEPS);
  expect(boats()).toEqual(['Tern']);
});

test('a file from a newer server is refused', () => {
  migrate(db, STEPS);
  expect(() => migrate(db, STEPS.slice(0, 1))).toThrow('newer version');
});
