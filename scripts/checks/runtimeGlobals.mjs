import path from 'node:path';
import {ESLint} from 'eslint';
import {PROJECT_ROOT} from './project.mjs';

const HERMES_GLOBALS = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean
  DataView Date Error EvalError Float32Array Float64Array Function Infinity
  Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object Promise
  Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError
  TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent globalThis isFinite isNaN
  parseFloat parseInt undefined`;

/** Omits `window`, `navigator` and `process`, which exist but are nearly empty. */
const REACT_NATIVE_GLOBALS = `
  AbortController AbortSignal Blob File FileReader FormData Headers Request
  Response URL URLSearchParams WebSocket XMLHttpRequest ErrorUtils __DEV__
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch global module performance queueMicrotask
  requestAnimationFrame requestIdleCallback require setImmediate setInterval
  setTimeout`;

/** Installed when index.js imports expo. */
const EXPO_GLOBALS = 'DOMException TextDecoder structuredClone';

const GLOBAL_NAMES = [HERMES_GLOBALS, REACT_NATIVE_GLOBALS, EXPO_GLOBALS]
  .join(' ')
  .match(/\w+/g);

const INTL_MEMBER_NAMES = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

const restrictMembers = (objectName, allowedNames) => ({
  selector: `MemberExpression[object.name="${objectName}"]:not([property.name=/^(${allowedNames.join('|')})$/])`,
  message: `Hermes lacks this member of ${objectName}.`,
});

/** Tests run on Node and the preview in a browser, so neither notices these. */
export async function checkRuntimeGlobals() {
  const eslint = new ESLint({
    cwd: PROJECT_ROOT,
    useEslintrc: false,
    allowInlineConfig: false,
    baseConfig: {
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
      globals: Object.fromEntries(GLOBAL_NAMES.map(name => [name, 'readonly'])),
      rules: {
        'no-undef': 'error',
        'no-restricted-syntax': [
          'error',
          restrictMembers('global', GLOBAL_NAMES),
          restrictMembers('globalThis', GLOBAL_NAMES),
          restrictMembers('Intl', INTL_MEMBER_NAMES),
        ],
      },
    },
  });
  const results = await eslint.lintFiles(['index.js', 'src']);
  return results.flatMap(({filePath, messages}) =>
    messages.map(
      ({line, message}) =>
        `${path.relative(PROJECT_ROOT, filePath)}:${line}: ${message}`,
    ),
  );
}
