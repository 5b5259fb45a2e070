import '@fontsource-variable/onest';
import '../../popup/styles/base.css';
import '../../popup/styles/controls.css';
import '../../popup/styles/views.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Popup } from '../../popup/popup';

// A failure shows at once with a retry button, and nothing is paused while the browser is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, gcTime: 0, networkMode: 'always', refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

const container = document.getElementById('root');
if (!container) throw new Error('popup/index.html has no element with id "root"');

createRoot(container).render(
  <QueryClientProvider client={queryClient}>
    <Popup />
  </QueryClientProvider>,
);
