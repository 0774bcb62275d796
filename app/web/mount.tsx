import i18next from 'i18next';
import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import '../global.css';
import './page.css';

export function mount(app: ReactNode): void {
  const showLanguage = () => void (document.documentElement.lang = i18next.language);
  showLanguage();
  i18next.on('languageChanged', showLanguage);
  const root = document.getElementById('root');
  if (root) createRoot(root).render(app);
}
