import type { Database } from 'better-sqlite3';
import { Router } from 'express';

export function healthRoutes(db: Database): Router {
  return Router().get('/health', (_request, response) => {
    db.prepare('SELECT count(*) FROM sqlite_schema').get();
    response.json({ status: 'ok' });
  });
}
