import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { DeletionPage } from './DeletionPage.jsx';

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={new QueryClient()}>
    <DeletionPage />
  </QueryClientProvider>,
);
