import type { Gateway } from '../lib/ports';

/** A browser can open neither a TCP nor a UDP socket. */
export const gateway: Gateway | null = null;
