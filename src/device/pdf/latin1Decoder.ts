import { TextDecoder } from '@exodus/bytes/encoding-browser.js';

// jsPDF asks for a Latin-1 decoder as it loads, and Expo's knows only UTF-8.
// In a browser this import is the browser's own decoder.
Object.assign(globalThis, { TextDecoder });
