import type {Download, FileType, OutgoingFile, PickedFile} from './files';

const ACCEPT: Record<FileType, string> = {csv: '.csv,.txt,text/csv', image: 'image/*'};

export async function saveDownload({url, name}: Download): Promise<void> {
  Object.assign(document.createElement('a'), {href: url, download: name}).click();
}

export async function saveFile({name, mimeType, content, encoding}: OutgoingFile): Promise<void> {
  const data =
    encoding === 'utf8' ? content : Uint8Array.from(atob(content), byte => byte.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([data], {type: mimeType}));
  await saveDownload({url: href, name, mimeType});
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** Downloads are the person's own; the app keeps no copy. */
export const clearSavedFiles = (): Promise<void> => Promise.resolve();

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({text}).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

function read(file: File, encoding: OutgoingFile['encoding']): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () =>
      resolve(
        encoding === 'utf8' ? String(reader.result) : String(reader.result).replace(/^[^,]*,?/, ''),
      );
    if (encoding === 'utf8') reader.readAsText(file);
    else reader.readAsDataURL(file);
  });
}

export function pickFile(type: FileType): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: ACCEPT[type],
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? {name: file.name, size: file.size, read: encoding => read(file, encoding)} : null,
      );
    };
    input.click();
  });
}
