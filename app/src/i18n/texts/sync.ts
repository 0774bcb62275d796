import type {Texts} from '../startI18n';

export const syncTexts = {
  'firstSync.title': ['Getting your till ready', 'Menyiapkan kasir Anda'],
  'firstSync.progress': ['{{records}} records so far', '{{records}} data sudah diterima'],
  'error.author_not_on_device': [
    'Its author never signed in on this device.',
    'Pembuatnya tidak pernah masuk di perangkat ini.',
  ],
  'error.newer_format': ['Waiting for the server to be upgraded.', 'Menunggu server diperbarui.'],
} satisfies Texts;
