import {toCsv, type CsvCell, type Language} from '@pos/core';
import {showFailure, showSuccess} from '../components/notices';
import {translate} from '../i18n/useText';
import {saveFile, shareText} from '../platform/files';

export async function share(text: string): Promise<void> {
  try {
    if ((await shareText(text)) === 'copied') showSuccess(translate('common.copied'));
  } catch (error) {
    showFailure(error);
  }
}

export const saveCsv = (name: string, rows: CsvCell[][], language: Language): Promise<void> =>
  saveFile({name, mimeType: 'text/csv', encoding: 'utf8', content: toCsv(rows, language)}).catch(
    showFailure,
  );
