import express, { Router, type Request } from 'express';

import {
  FIRST_CURSOR,
  MAX_SYNC_REQUEST_BYTES,
  pullQuerySchema,
  pushSchema,
  syncKeySchema,
} from '../../contract/sync';
import { bodyReader } from '../body';
import type { SyncStore } from '../db/syncStore';
import { parseInput, syncRefusal } from '../errors';
import { limitNewKeys } from '../guards';

const readBody = bodyReader<unknown>(
  express.json({ type: () => true, limit: MAX_SYNC_REQUEST_BYTES, inflate: false }),
  () => syncRefusal('pushTooLarge'),
);

function keyOf(request: Request): string {
  const bearer = /^Bearer (.*)/i.exec(request.get('Authorization') ?? '')?.[1];
  const key = syncKeySchema.safeParse(bearer).data;
  if (!key) throw syncRefusal('unknownKey');
  return key;
}

export function syncRoutes(store: SyncStore, newKeysPerHour: number): Router {
  const hasKnownKey = (request: Request): boolean => store.knows(keyOf(request));
  return Router()
    .put('/sync', limitNewKeys(newKeysPerHour, hasKnownKey), (request, response) => {
      response.json({ cursor: store.register(keyOf(request)) });
    })
    .post('/sync/records', async (request, response) => {
      // A stranger's megabytes are not worth reading.
      if (!hasKnownKey(request)) throw syncRefusal('unknownKey');
      const { records, pushed } = parseInput(pushSchema, await readBody(request, response));
      response.json({ cursor: store.push(keyOf(request), records, pushed) });
    })
    .get('/sync/records', (request, response) => {
      const key = keyOf(request);
      const { since, pushed } = parseInput(pullQuerySchema, request.query);
      response.type('json').send(store.pull(key, since, pushed));
    })
    .delete('/sync', (request, response) => {
      store.erase(keyOf(request));
      response.json({ cursor: FIRST_CURSOR });
    });
}
