import {downloadFile} from '@dr.pogodin/react-native-fs';
import {OFFLINE, RequestFailure} from '../sync/serverClient';

/** Streams to disk, on phones and Windows. */
export async function downloadTo(fromUrl: string, toFile: string): Promise<void> {
  const {statusCode} = await downloadFile({fromUrl, toFile}).promise.catch(() => {
    throw new RequestFailure(OFFLINE);
  });
  if (statusCode !== 200) throw new RequestFailure('server_fault', statusCode);
}
