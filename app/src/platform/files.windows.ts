import {
  DownloadDirectoryPath,
  pickFile as pickPaths,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Clipboard} from 'react-native';
import {downloadTo} from './downloadTo';
import type {Download, FileType, OutgoingFile, PickedFile} from './files';

const EXTENSIONS: Record<FileType, `.${string}`[]> = {
  csv: ['.csv', '.txt'],
  image: ['.png', '.jpg', '.jpeg', '.webp'],
};

export const saveFile = ({name, content, encoding}: OutgoingFile): Promise<void> =>
  writeFile(`${DownloadDirectoryPath}\\${name}`, content, encoding);

export const saveDownload = ({url, name}: Download): Promise<void> =>
  downloadTo(url, `${DownloadDirectoryPath}\\${name}`);

/** Files go straight to Downloads; the app keeps no copy. */
export const clearSavedFiles = (): Promise<void> => Promise.resolve();

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  Clipboard.setString(text);
  return 'copied';
}

export async function pickFile(type: FileType): Promise<PickedFile | null> {
  const [path] = await pickPaths({pickerType: 'singleFile', fileExtensions: EXTENSIONS[type]});
  if (!path) return null;
  return {
    name: path.replace(/^.*\\/, ''),
    size: (await stat(path)).size,
    read: encoding => readFile(path, encoding),
  };
}
