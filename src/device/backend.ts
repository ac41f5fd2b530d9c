import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { chartListSchema } from '../../contract/charts';
import { errorBodySchema } from '../../contract/errors';
import { SYNC_STATUS, syncPageSchema, syncReceiptSchema } from '../../contract/sync';
import { stationListSchema, tideCacheSchema } from '../../contract/tides';
import { windGridSchema } from '../../contract/wind';
import {
  failingBackend,
  NO_CHARTS,
  type Answer,
  type Backend,
  type BackendProblem,
} from '../lib/backend';
import { MINUTE_MS, SECOND_MS } from '../lib/measures';

const TIMEOUT_MS = 20 * SECOND_MS;
/** A grid or a file of several megabytes must get through a harbour's WiFi. */
const WIND_TIMEOUT_MS = MINUTE_MS;
const GRIB_TIMEOUT_MS = 5 * MINUTE_MS;
const RECORDS_TIMEOUT_MS = 2 * MINUTE_MS;

/** A proxy may send these with a page of its own, so their status alone counts. */
const KNOWN_BY_STATUS = ['unknownKey', 'unknownCursor', 'pushTooLarge'] as const;

/** What a proxy means by a page of its own. Harbour WiFi sends its sign-in page with 200 or 511. */
function problemOfStatus(status: number): BackendProblem | null {
  // A browser hides the status of a redirect that it did not follow.
  if (status === 0 || (status >= 300 && status < 400)) return 'redirected';
  if (status === 401 || status === 403) return 'forbidden';
  if (status === 413) return 'tooLargeForProxy';
  if (status === 429) return 'rateLimited';
  if (status >= 502 && status <= 504) return 'down';
  return status === 500 ? 'serverError' : null;
}

/** A redirect is not followed, since it would take the key and the records to another address. */
function asHolderOf(key: string, method: string, url: string): AxiosRequestConfig {
  return { method, url, maxRedirects: 0, headers: { Authorization: `Bearer ${key}` } };
}

/** An older server answers an address that it does not know with 404, or with the app's page. */
function isAbsent({ status, headers }: AxiosResponse): boolean {
  return status === 404 || (status === 200 && `${headers['content-type']}`.includes('text/html'));
}

/** The app's own server. An empty address counts as unset. */
export function createBackend(baseURL: string | undefined): Backend {
  if (!baseURL) return failingBackend('noServer');
  const http = create({ baseURL, adapter: 'fetch', timeout: TIMEOUT_MS, validateStatus: null });

  async function ask<T>(
    schema: z.ZodType<T>,
    request: AxiosRequestConfig,
    ifAbsent?: T,
  ): Promise<Answer<T>> {
    const response = await http.request<unknown>(request).catch(() => null);
    if (!response) return { ok: false, problem: 'unreachable' };
    if (ifAbsent && isAbsent(response)) return { ok: true, value: ifAbsent };
    const problem = KNOWN_BY_STATUS.find((code) => SYNC_STATUS[code] === response.status);
    if (problem && request.headers?.Authorization) return { ok: false, problem };
    const refusal = errorBodySchema.safeParse(response.data);
    if (refusal.success) return { ok: false, problem: refusal.data.error.code };
    const relayed = problemOfStatus(response.status);
    if (relayed) return { ok: false, problem: relayed };
    const answer = schema.safeParse(response.data);
    return answer.success ? { ok: true, value: answer.data } : { ok: false, problem: 'badAnswer' };
  }

  return {
    hasServer: true,
    address: baseURL.replace(/\/+$/, ''),
    async check() {
      // Any server may have a /health, but only ours refuses a missing key in these words.
      const answer = await ask(syncPageSchema, { url: '/sync/records', maxRedirects: 0 });
      if (answer.ok) return 'badAnswer';
      return answer.problem === 'unknownKey' ? null : answer.problem;
    },
    charts: () => ask(chartListSchema, { url: '/charts' }, NO_CHARTS),
    tides: (params) => ask(tideCacheSchema, { url: '/tides', params }),
    tideStations: (params) => ask(stationListSchema, { url: '/tides/stations', params }),
    wind: ({ bbox, ...times }) =>
      ask(windGridSchema, {
        url: '/wind',
        params: { bbox: bbox.join(), ...times },
        timeout: WIND_TIMEOUT_MS,
      }),
    grib: (data, { bbox, signal } = {}) =>
      ask(windGridSchema, {
        method: 'post',
        url: '/grib',
        params: { bbox: bbox?.join() },
        headers: { 'Content-Type': 'application/octet-stream' },
        data,
        signal,
        timeout: GRIB_TIMEOUT_MS,
      }),
    register: (key) => ask(syncReceiptSchema, asHolderOf(key, 'put', '/sync')),
    push: (key, records, pushed) =>
      ask(syncReceiptSchema, {
        ...asHolderOf(key, 'post', '/sync/records'),
        data: { records, pushed },
        timeout: RECORDS_TIMEOUT_MS,
      }),
    pull: (key, since, pushed) =>
      ask(syncPageSchema, {
        ...asHolderOf(key, 'get', '/sync/records'),
        params: { since, pushed },
        timeout: RECORDS_TIMEOUT_MS,
      }),
    erase: (key) => ask(syncReceiptSchema, asHolderOf(key, 'delete', '/sync')),
  };
}
