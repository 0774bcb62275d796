import {randomBytes} from 'node:crypto';

type Done = (errors: null, result?: unknown) => void;
type Emit = (event: string, payload: unknown) => void;

const SCREEN = {width: 1280, height: 800, scale: 1, fontScale: 1};

/** The modules that React Native Windows and our linked libraries register, and no others. */
const SILENT_MODULES =
  `AccessibilityInfo Alert AppState AppTheme Appearance Clipboard DevSettings ExceptionsManager
  FileReaderModule I18nManager ImageLoader LinkingManager LogBox NativeAnimatedModule NativeDOMCxx NativeMicrotasksCxx
  NativeReactNativeFeatureFlagsCxx RNSVG ReactNativeFs SourceCode StatusBarManager Timing WebSocketModule`.split(
    /\s+/,
  );

function asyncStorage(values: Map<string, string>) {
  const reply = (done: Done, result?: unknown) => setImmediate(done, null, result);
  return {
    multiGet: (keys: string[], done: Done) =>
      reply(
        done,
        keys.map(key => [key, values.get(key) ?? null]),
      ),
    multiSet: (pairs: [string, string][], done: Done) =>
      reply(
        done,
        pairs.forEach(([key, value]) => values.set(key, value)),
      ),
    multiRemove: (keys: string[], done: Done) =>
      reply(
        done,
        keys.forEach(key => values.delete(key)),
      ),
    getAllKeys: (done: Done) => reply(done, [...values.keys()]),
  };
}

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: {string?: string};
  responseType: 'text' | 'base64';
}

function networking(emit: Emit) {
  let lastId = 0;
  async function send(id: number, {method, url, headers, data, responseType}: NativeRequest) {
    const response = await fetch(url, {method, headers, body: data.string});
    emit('didReceiveNetworkResponse', [
      id,
      response.status,
      Object.fromEntries(response.headers),
      url,
    ]);
    const body = Buffer.from(await response.arrayBuffer());
    emit('didReceiveNetworkData', [
      id,
      body.toString(responseType === 'base64' ? 'base64' : 'utf8'),
    ]);
  }
  return {
    sendRequest(request: NativeRequest, started: (id: number) => void) {
      const id = ++lastId;
      started(id);
      send(id, request).then(
        () => emit('didCompleteNetworkResponse', [id, '', false]),
        (error: Error) => emit('didCompleteNetworkResponse', [id, error.message, false]),
      );
    },
  };
}

export function windowsModules(
  emit: Emit,
  fail: (error: unknown) => void,
): (name: string) => object | null {
  const withConstants = (constants: object) => ({getConstants: () => constants});
  const modules: Record<string, object> = {
    ...Object.fromEntries(SILENT_MODULES.map(name => [name, {}])),
    Appearance: {getColorScheme: () => 'dark'},
    AppState: withConstants({initialAppState: 'active'}),
    DeviceInfo: withConstants({Dimensions: {window: SCREEN, screen: SCREEN}}),
    ExceptionsManager: {
      reportException: ({message, stack}: {message: string; stack: unknown[]}) =>
        fail(`${message}\n${JSON.stringify(stack.slice(0, 3))}`),
    },
    LinkingManager: {getInitialURL: async () => null},
    NativeMicrotasksCxx: {queueMicrotask},
    Networking: networking(emit),
    PlatformConstants: withConstants({reactNativeVersion: {major: 0, minor: 84, patch: 1}}),
    RNCAsyncStorage: asyncStorage(new Map()),
    RNGetRandomValues: {
      getRandomBase64: (length: number) => randomBytes(length).toString('base64'),
    },
  };
  // A method that is not played here does nothing.
  const silent = (module: object) =>
    new Proxy(
      {...withConstants({}), ...module},
      {get: (own, name) => Reflect.get(own, name) ?? (() => undefined)},
    );
  return name => (modules[name] ? silent(modules[name]) : null);
}
