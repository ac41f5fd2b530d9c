import { followZone } from '../../src/lib/zoneOffset';

const { DateTimeFormat } = Intl;

// A restored mock leaves its formatter in use.
beforeEach(() => void followZone());

/** Gives the device a zone whose offset, in minutes, changes at one moment. */
export function setZone(before, after = before, at = '2027-01-01T00:00Z') {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((tag, options) => {
    const formatter = new DateTimeFormat(tag, { timeZone: 'UTC', ...options });
    if (options.timeZone) return formatter;
    return {
      format: (date) => formatter.format(+date + (date < Date.parse(at) ? before : after) * 60_000),
      resolvedOptions: () => ({ timeZone: [before, after, at].join() }),
    };
  });
  followZone();
}
