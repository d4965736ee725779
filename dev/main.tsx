import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createBrowserDevice} from './adapters/createBrowserDevice';
import {registerFileServiceWorker} from './adapters/registerFileServiceWorker';
import './preview.css';

const apiBaseUrl: string = import.meta.env.VITE_API_URL;

await registerFileServiceWorker();
createRoot(document.getElementById('root')!).render(
  <App device={createBrowserDevice()} apiBaseUrl={apiBaseUrl} />,
);
