import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** SQLite on phones and Windows, IndexedDB on the web. The default export is not atomic. */
export const deviceStorage = createAsyncStorage('multi-outlet-pos');
