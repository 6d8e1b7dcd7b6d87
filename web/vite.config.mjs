import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';
import svgr from 'vite-plugin-svgr';
import {chunking} from './chunks.mjs';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

// As babel.config.js does for the phones, so that the preview redraws what they redraw.
const reactCompiler = {
  name: 'react-compiler',
  enforce: 'pre',
  transform: {
    filter: {id: [here('../src/**/*.tsx'), here('../src/**/use*.ts')]},
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['babel-plugin-react-compiler'],
      }),
  },
};

export default defineConfig({
  root: here('.'),
  base: './',
  logLevel: 'warn',
  plugins: [reactCompiler, svgr({include: '**/src/assets/**/*.svg'})],
  define: {__DEV__: 'false', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: [...EXTENSIONS.map(ending => `.web${ending}`), ...EXTENSIONS],
  },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    // Vite's own lists of preloads would stand before a chunk's banner, which must come first.
    modulePreload: {
      polyfill: false,
      resolveDependencies: (_, files, {hostType}) =>
        hostType === 'html' ? files : [],
    },
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      output: {...chunking, comments: {legal: true}},
      checks: {moduleLevelDirective: false, bundlerTimings: false},
    },
  },
});
