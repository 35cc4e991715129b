import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      input: ['index.html', 'delete-account.html'].map(name =>
        path.join(import.meta.dirname, name),
      ),
    },
  },
});
