import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {iconSubset} from './web/build/iconSubset.mjs';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig({
  root: here('web'),
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: [...extensions.map(extension => `.web${extension}`), ...extensions],
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss(here('tailwind.config.cjs'))]}},
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      input: ['index', 'shop', 'privacy'].map(page => here(`web/${page}.html`)).filter(existsSync),
      moduleTypes: {'.js': 'jsx'},
      onLog: (level, log, report) => log.code === 'MODULE_LEVEL_DIRECTIVE' || report(level, log),
    },
  },
  plugins: [
    iconSubset({source: here('src'), output: here('web/generated')}),
    VitePWA({
      injectRegister: null,
      manifest: {
        name: 'Multi Outlet POS',
        short_name: 'POS',
        theme_color: '#5558F0',
        background_color: '#0F172A',
        icons: [{src: '/icon.svg', sizes: 'any', type: 'image/svg+xml', purpose: 'any maskable'}],
      },
      workbox: {
        globPatterns: ['**/*.{js,css,html,svg,woff2,wasm}'],
        navigateFallback: null,
        clientsClaim: true,
      },
    }),
  ],
});
