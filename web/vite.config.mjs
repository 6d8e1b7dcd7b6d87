import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import svgr from 'vite-plugin-svgr';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: here('.'),
  base: './',
  logLevel: 'warn',
  plugins: [svgr({include: '**/src/assets/**/*.svg'})],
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
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      output: {comments: {legal: true}},
      checks: {moduleLevelDirective: false},
    },
  },
});
