import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {downloadTo} from './downloadTo';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** A file on the server that may be too large for memory. */
export interface Download extends Pick<OutgoingFile, 'name' | 'mimeType'> {
  url: string;
}

export interface PickedFile {
  name: string;
  size: number;
  read(encoding: OutgoingFile['encoding']): Promise<string>;
}

export type FileType = 'csv' | 'image';

const EXPORTS = `${CachesDirectoryPath}/exports`;

const handOver = (name: string, type: string) =>
  Share.open({url: `file://${EXPORTS}/${name}`, type, failOnCancel: false});

/** Hands a file to the person: by the share sheet on phones, and as a download elsewhere. */
export async function saveFile({name, mimeType, content, encoding}: OutgoingFile): Promise<void> {
  await mkdir(EXPORTS);
  await writeFile(`${EXPORTS}/${name}`, content, encoding);
  await handOver(name, mimeType);
}

export async function saveDownload({url, name, mimeType}: Download): Promise<void> {
  await mkdir(EXPORTS);
  await downloadTo(url, `${EXPORTS}/${name}`);
  await handOver(name, mimeType);
}

/** Removes the app's own copies of the files that it handed out. */
export async function clearSavedFiles(): Promise<void> {
  if (await exists(EXPORTS)) await unlink(EXPORTS);
}

/** Resolves `copied` where there is no share sheet and the text went to the clipboard. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.open({message, failOnCancel: false});
  return 'shared';
}

/** Null when the person picks nothing. */
export async function pickFile(type: FileType): Promise<PickedFile | null> {
  try {
    const [{uri, name, size}] = await pick({
      type: type === 'csv' ? [types.csv, types.plainText].flat() : [types.images],
    });
    const read: PickedFile['read'] = async encoding => {
      const [copy] = await keepLocalCopy({
        files: [{uri, fileName: 'picked'}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(copy.copyError);
      const path = decodeURIComponent(copy.localUri);
      return readFile(path, encoding).finally(() => unlink(path));
    };
    return {name: name ?? '', size: size ?? 0, read};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
