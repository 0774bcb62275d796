import {htmlPage} from '@pos/core';
import {saveFile} from './files';

export interface PrintedPage {
  name: string;
  /** The page's body. */
  html: string;
}

/** Hands the page over as a file, to be printed from the share sheet or from Downloads. */
export const printPage = ({name, html}: PrintedPage): Promise<void> =>
  saveFile({
    name: `${name.replace(/[^\w-]+/g, '-')}.html`,
    mimeType: 'text/html',
    encoding: 'utf8',
    content: htmlPage(name, html),
  });
