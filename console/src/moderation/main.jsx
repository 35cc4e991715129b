import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Console } from './Console.jsx';
import { createQueryClient } from './queries.js';

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={createQueryClient()}>
    <Console />
  </QueryClientProvider>,
);
