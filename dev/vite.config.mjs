import path from 'node:path';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import {ALIASES} from '../aliases.js';
import {createFakeEndpointsPlugin} from './server/endpointsPlugin.mjs';

const HOST = '127.0.0.1';
const root = import.meta.dirname;
const buildName = process.env.PREVIEW_BUILD_NAME;

// rnw() defines `global` as `window`, which the image worker does not have.
const workerGlobalPlugin = {
  name: 'stampline-worker-global',
  config: () => ({define: {global: 'globalThis'}}),
};

export default defineConfig({
  root,
  publicDir: false,
  // Vite allows one process per command and cache, so a named build has its own.
  cacheDir: path.join('..', 'node_modules', '.vite', buildName ?? ''),
  // No fallback to index.html, so that a wrong cameraImageUrl fails with 404.
  appType: 'mpa',
  plugins: [rnw(), workerGlobalPlugin, createFakeEndpointsPlugin()],
  resolve: {alias: ALIASES},
  server: {host: HOST, cors: false},
  preview: {host: HOST, cors: false},
  build: {
    outDir: path.join('..', 'build', buildName || 'preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
  },
});
