import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import svgr from 'vite-plugin-svgr';
import {chunking, preloadScreens} from './chunks.mjs';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: here('.'),
  base: './',
  logLevel: 'warn',
  plugins: [svgr({include: '**/src/assets/**/*.svg'}), preloadScreens],
  define: {__DEV__: 'false', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [
      {find: 'react-native-screens', replacement: here('screens.tsx')},
      {find: /^react-native$/, replacement: 'react-native-web'},
    ],
    extensions: [...EXTENSIONS.map(ending => `.web${ending}`), ...EXTENSIONS],
  },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    // Vite's own lists of preloads would stand before a chunk's banner, which must come first.
    modulePreload: false,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      output: {...chunking, comments: {legal: true}},
      checks: {moduleLevelDirective: false},
    },
  },
});
