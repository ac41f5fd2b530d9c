/** The server answers these itself, and the app's page must never stand in for them. */
export const API_PATHS = /^\/(?:health|charts|tides|wind|grib|sync)(?=[/?]|$)/i;
