import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './locales/en/common.json';
import editor from './locales/en/editor.json';
import media from './locales/en/media.json';
import pdf from './locales/en/pdf.json';
import search from './locales/en/search.json';
import todos from './locales/en/todos.json';

type Wording = typeof common & typeof editor & typeof media & typeof pdf & typeof search & typeof todos;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Wording };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  initAsync: false,
  showSupportNotice: false,
  // The result is shown as text, never as HTML.
  interpolation: { escapeValue: false },
});
for (const wording of [common, editor, media, pdf, search, todos]) {
  i18next.addResourceBundle('en', 'translation', wording, true);
}

export const i18n = i18next;
