import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries publish their browser builds as `.web.*` files. src/ has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../build/vite-cache',
  plugins: [react()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: { host: '127.0.0.1', fs: { allow: ['..'] } },
  preview: { host: '127.0.0.1' },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 5000 },
});
