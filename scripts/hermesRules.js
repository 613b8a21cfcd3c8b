const globals = require('globals');

const words = (text) => text.trim().split(/\s+/);

/** What Hermes, React Native and Expo add to the language's own globals. */
const PROVIDED = words(`
  AbortController AbortSignal cancelAnimationFrame cancelIdleCallback clearInterval clearTimeout console
  fetch Headers Intl performance process queueMicrotask requestAnimationFrame requestIdleCallback require Response
  setInterval setTimeout structuredClone TextDecoder TextEncoder URL URLSearchParams atob btoa`);

const MISSING_GLOBALS = [
  ...Object.keys({ ...globals.browser, ...globals.node }).filter((name) => !PROVIDED.includes(name)),
  ...words('Atomics FinalizationRegistry Iterator SharedArrayBuffer'),
];

const MISSING_MEMBERS = words(`
  AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync Intl.DisplayNames Intl.DurationFormat
  Intl.ListFormat Intl.Locale Intl.RelativeTimeFormat Intl.Segmenter Map.groupBy Object.groupBy Promise.try
  Promise.withResolvers signal.reason Uint8Array.fromBase64 URL.parse`);

const MISSING_METHODS = words(`
  difference intersection isSubsetOf isWellFormed symmetricDifference throwIfAborted toBase64 toSorted
  toWellFormed`);

const message = 'A phone runs this on Hermes, which lacks it.';

/** ESLint rules for code that runs on a phone. */
module.exports = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_MEMBERS.map((name) => name.split('.')).map(([object, property]) => ({
      object,
      property,
      message,
    })),
    ...MISSING_METHODS.map((property) => ({ property, message })),
  ],
};
