import { defineConfig } from 'wxt';

export default defineConfig({
  srcDir: 'src',
  imports: false,
  // React Query's "use client" directives have no meaning outside server rendering.
  vite: () => ({ build: { rolldownOptions: { checks: { moduleLevelDirective: false } } } }),
  manifest: {
    name: 'Panokeep',
    description: 'Import the virtual tours on a page into your Panokeep studio.',
    permissions: ['activeTab', 'scripting', 'storage'],
    minimum_chrome_version: '126',
  },
});
