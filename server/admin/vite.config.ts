import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  build: {
    outDir: '../dist/admin-tool',
    emptyOutDir: true,
    // The content security policy allows fonts from files only.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    // Material UI marks hundreds of modules "use client", which only server rendering reads.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
