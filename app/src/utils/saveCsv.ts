import {toCsv, type CsvCell, type Language} from '@pos/core';
import {showFailure} from '../components/notices';
import {saveFile} from '../platform/files';

export const saveCsv = (name: string, rows: CsvCell[][], language: Language): Promise<void> =>
  saveFile({name, mimeType: 'text/csv', encoding: 'utf8', content: toCsv(rows, language)}).catch(
    showFailure,
  );
