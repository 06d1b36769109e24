// What React Native's Hermes and Expo provide, and the much older Hermes on npm lacks. Nothing here
// may supply what a phone lacks too, or the smoke test would hide the faults that it is there to
// find.
/* eslint-disable @typescript-eslint/no-require-imports -- each package needs the globals set before it */
const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

function atob(base64: string) {
  const chars = [];
  let bits = 0;
  let count = 0;
  for (const digit of base64.replace(/=+$/, '')) {
    bits = (bits << 6) | BASE64.indexOf(digit);
    count += 6;
    if (count >= 8) chars.push(String.fromCharCode((bits >> (count -= 8)) & 255));
  }
  return chars.join('');
}

class TextEncoder {
  encode(text = '') {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (char) => char.charCodeAt(0));
  }
}

class TextDecoder {
  constructor(encoding = 'utf-8') {
    if (!/^utf-?8$/i.test(encoding)) throw new RangeError(`Unknown encoding: ${encoding}`);
  }

  decode(bytes = []) {
    return decodeURIComponent(
      escape(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
    );
  }
}

/** The ranges of each `\p{…}` in the bundle, put in by smoke.ts. */
declare const PROPERTIES: Record<string, string>;

function expandProperties(pattern: string) {
  let isInClass = false;
  return pattern.replace(/\\p\{[\w=]+\}|\\.|[[\]]/g, (token) => {
    if (token === '[' || token === ']') isInClass = token === '[';
    const ranges = PROPERTIES[token];
    if (!ranges) return token;
    return isInClass ? ranges : `[${ranges}]`;
  });
}

globalThis.RegExp = new Proxy(RegExp, {
  construct: (Native, [pattern, flags]) =>
    new Native(typeof pattern === 'string' ? expandProperties(pattern) : pattern, flags),
});

const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
Object.assign(globalThis, {
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  process: { env: {} },
  console: { log: print, warn: print, error: print, assert() {} },
  queueMicrotask: (task) => Promise.resolve().then(task),
  DOMException: class extends Error {},
  Response: class {},
  Blob: class {},
  structuredClone: require('@ungap/structured-clone').default,
  AbortController,
  AbortSignal,
  TextDecoder,
  TextEncoder,
  atob,
});
const { URL, URLSearchParams } = require('whatwg-url-minimum');
Object.assign(globalThis, { URL, URLSearchParams });
Promise.allSettled = (promises) =>
  Promise.all(
    [...promises].map((promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );
Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
require('expo/virtual/streams');
