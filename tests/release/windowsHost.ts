import {readFileSync} from 'node:fs';
import {createContext, runInContext} from 'node:vm';
import {onTestFinished} from 'vitest';
import {windowsModules} from './windowsModules';

const WINDOWS_VIEWS =
  /^(RCT)?(View|Text|VirtualText|RawText|ScrollView|ScrollContentView|ImageView|Switch|ActivityIndicatorView|ModalHostView|WindowsTextInput)$|^RNSVG(?!T)/;

interface Node {
  type: string;
  props: Record<string, unknown>;
  children: Node[];
  fiber: object;
}

interface Globals {
  RN$AppRegistry: {runApplication(name: string, options: object): void};
  __rctDeviceEventEmitter: {emit(event: string, payload: unknown): void};
}

/**
 * Runs a Windows release bundle against a host that has only Windows' modules and views, and only
 * the globals of Hermes. It lays nothing out and draws nothing.
 */
export function startOnWindows(bundleFile: string) {
  const errors: unknown[] = [];
  const timers = new Set<NodeJS.Timeout>();
  onTestFinished(() => timers.forEach(clearTimeout));
  const timer = (start: typeof setTimeout) => (run: () => void, ms: number) => {
    const handle = start(run, ms);
    timers.add(handle);
    return Number(handle);
  };

  let roots: Node[] = [];
  let dispatch: (fiber: object, event: string, payload: object) => void = () => undefined;
  const clone = (node: Node, props: object, children: Node[]) => ({
    ...node,
    props: {...node.props, ...props},
    children: [...children],
  });
  const fabric = {
    createNode(
      _tag: number,
      type: string,
      _root: number,
      props: Node['props'],
      fiber: object,
    ): Node {
      if (!WINDOWS_VIEWS.test(type)) errors.push(`Windows has no view ${type}`);
      return {type, props: {...props}, children: [], fiber};
    },
    cloneNodeWithNewChildren: (node: Node, children: Node[] = []) => clone(node, {}, children),
    cloneNodeWithNewProps: (node: Node, props: object) => clone(node, props, node.children),
    cloneNodeWithNewChildrenAndProps: (node: Node, props: object) => clone(node, props, []),
    appendChild: (parent: Node, child: Node) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: Node[], child: Node) => set.push(child),
    completeRoot: (_root: number, set: Node[]) => (roots = set),
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
  };

  const module = windowsModules(
    (event, payload) => globals.__rctDeviceEventEmitter.emit(event, payload),
    error => errors.push(error),
  );
  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    nativeModuleProxy: new Proxy({}, {get: (_target, name) => module(String(name))}),
    nativeFabricUIManager: new Proxy(fabric, {
      get: (own, name) => Reflect.get(own, name) ?? (() => undefined),
    }),
    __nativeComponentRegistry__hasComponent: (name: string) => WINDOWS_VIEWS.test(name),
    nativeLoggingHook: (message: string, level: number) => level > 2 && errors.push(message),
    nativePerformanceNow: () => performance.now(),
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval as typeof setTimeout),
    requestAnimationFrame: (run: (now: number) => void) =>
      timer(setTimeout)(() => run(performance.now()), 16),
    ...{clearTimeout, clearInterval, cancelAnimationFrame: clearTimeout, TextEncoder, atob, btoa},
  });
  const globals = context as Globals;
  runInContext(
    'delete globalThis.WebAssembly; delete Intl.PluralRules; delete Intl.RelativeTimeFormat;',
    context,
  );
  runInContext(readFileSync(bundleFile, 'utf8'), context, {filename: bundleFile});
  globals.RN$AppRegistry.runApplication('MultiOutletPos', {
    rootTag: 1,
    fabric: true,
    initialProps: {},
  });

  const shown = (nodes: Node[]): Node[] =>
    nodes.flatMap(node => (node.props.display === 'none' ? [] : [node, ...shown(node.children)]));
  const textOf = (nodes: Node[]) =>
    shown(nodes).flatMap(node => (node.type === 'RCTRawText' ? String(node.props.text) : []));

  function last(what: string, matches: (node: Node) => boolean): Node {
    if (errors.length > 0) throw new Error(errors.join('\n'));
    const node = shown(roots).findLast(matches);
    if (!node) throw new Error(`No ${what} among: ${textOf(roots).join(' | ')}`);
    return node;
  }

  return {
    errors,
    texts: () => textOf(roots),
    type(label: string, text: string) {
      const input = last(
        label,
        node => node.type === 'WindowsTextInput' && node.props.accessibilityLabel === label,
      );
      dispatch(input.fiber, 'topChange', {text, eventCount: 1});
    },
    press(label: string) {
      const isTarget = (node: Node) =>
        Boolean(node.props.onClick ?? node.props.focusable) &&
        !(node.props.accessibilityState as {disabled?: boolean} | undefined)?.disabled &&
        (node.props.accessibilityLabel === label || textOf([node]).includes(label));
      dispatch(last(label, isTarget).fiber, 'topClick', {});
    },
  };
}
