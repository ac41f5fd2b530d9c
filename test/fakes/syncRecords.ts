import { randomBytes } from 'node:crypto';

import { makeSyncKey, SYNC_KEY_LENGTH } from '../../contract/sync';

export const randomKey = () => makeSyncKey(randomBytes(SYNC_KEY_LENGTH));

export function version(id, second = 0, data: unknown = { name: id }) {
  const updatedAt = new Date(Date.UTC(2027, 5, 1, 0, 0, second)).toISOString();
  return { kind: 'route', id, updatedAt, deleted: false, data };
}

export async function valueOf(call) {
  const answer = await call;
  if (!answer.ok) throw new Error(`Refused: ${answer.problem}`);
  return answer.value;
}

export const problemOf = async (call) => (await call).problem;

export async function registeredKey(backend) {
  const key = randomKey();
  await valueOf(backend.register(key));
  return key;
}

export async function pagesOf(backend, key, since = '0') {
  const { records, cursor, more } = await valueOf(backend.pull(key, since, '0'));
  return more ? [records, ...(await pagesOf(backend, key, cursor))] : [records];
}
