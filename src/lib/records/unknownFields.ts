import type { z } from 'zod';

import { stampSchema, type Stamp } from '../../../contract/records';
import { tombstoneOf } from './edits';

type Fields = Record<string, unknown>;

const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const idOf = (item: unknown): unknown => (isObject(item) ? item.id : undefined);

/** Items with an id, such as waypoints, are followed by it. Others go by their place. */
function itemsWithUnknown(items: unknown[], source: unknown[], known: unknown[]): unknown[] {
  let places: Map<unknown, number> | undefined;
  const filled = items.map((item, index) => {
    if (!isObject(item)) return item;
    const stayed = item.id === idOf(source[index]);
    if (!stayed) places ??= new Map(source.map((each, place) => [idOf(each), place]));
    const place = stayed ? index : (places?.get(item.id) ?? -1);
    return withUnknownFields(item, source[place], known[place]);
  });
  return filled.some((item, index) => item !== items[index]) ? filled : items;
}

/**
 * `value` with the fields of `source`, at any depth, that its schema left out of `known`. A newer
 * app may have added them. Where there are none, it is the same object.
 */
export function withUnknownFields<T>(value: T, source: unknown, known: unknown): T {
  if (!isObject(value) || !isObject(source) || !isObject(known)) return value;
  if (Array.isArray(value)) {
    const comparable = Array.isArray(source) && Array.isArray(known);
    return comparable ? (itemsWithUnknown(value, source, known) as T) : value;
  }
  let filled = value;
  for (const key in source) {
    const field = Object.hasOwn(known, key)
      ? withUnknownFields(value[key], source[key], known[key])
      : source[key];
    if (field !== value[key]) filled = { ...filled, [key]: field };
  }
  return filled;
}

/** A record as a file or another device has it. Undefined if it is bad. */
export function readRecord<T extends Stamp>(
  schema: z.ZodType<T>,
  raw: unknown,
): T | Stamp | undefined {
  const record = schema.safeParse(raw).data;
  if (record) return withUnknownFields(record, raw, record);
  const stamp = stampSchema.safeParse(raw).data;
  return stamp?.deleted ? tombstoneOf(stamp) : undefined;
}
