import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage.jsx';

createRoot(document.getElementById('root')).render(<PreviewPage />);
