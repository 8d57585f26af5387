import { types } from 'node:util';
import { constants, createContext, runInContext, type Context } from 'node:vm';

export type Callable = (...values: unknown[]) => unknown;

export interface Worklet extends Callable {
  __workletHash: number;
  __initData: { code: string };
  __closure?: unknown[];
}

/** A JavaScript heap with its own globals. The React Native runtime is the test's own. */
export interface Runtime {
  name: string;
  context: Context | null;
  compiledWorklets: Map<number, Callable>;
}

/** A snapshot of a value, from which any runtime can create its own copy. */
type Serialized = (runtime: Runtime) => unknown;

export const REACT_NATIVE_RUNTIME: Runtime = {
  name: 'react-native',
  context: null,
  compiledWorklets: new Map(),
};

const nativeObjects = new WeakSet<object>();
/** As in the library, a value that is changed and sent again arrives with its first contents. */
const serializedValues = new WeakMap<object, Serialized>();

export function createRuntime(name: string): Runtime {
  // CanvasKit tests its arguments with `instanceof`, so these constructors are shared.
  const globals = { performance, ArrayBuffer, Float32Array, Uint8Array, Uint16Array };
  // A contextified global intercepts every access to `Math`, which is many times slower.
  const context = Object.assign(createContext(constants.DONT_CONTEXTIFY), globals);
  return { name, context, compiledWorklets: new Map() };
}

/** Makes `value` cross runtimes by reference. */
export function markNativeObject<T extends object>(value: T): T {
  nativeObjects.add(value);
  return value;
}

function serializeWorklet(worklet: Worklet, path: string, source: Runtime): Serialized {
  const closure = serializeValue(worklet.__closure, source, `${path} > ${worklet.name}`);
  const instances = new WeakMap<Runtime, Callable>();
  return (runtime) => {
    const { context, compiledWorklets } = runtime;
    if (!context) return worklet;
    if (!compiledWorklets.has(worklet.__workletHash)) {
      compiledWorklets.set(worklet.__workletHash, runInContext(worklet.__initData.code, context));
    }
    if (!instances.has(runtime)) {
      const scope = { __closure: closure(runtime) };
      const instance = compiledWorklets.get(worklet.__workletHash)!.bind(scope);
      Object.assign(scope, { _recur: instance });
      instances.set(runtime, instance);
    }
    return instances.get(runtime);
  };
}

/** A plain function stays on its runtime. Elsewhere it can only be passed to `scheduleOnRN`. */
function serializeRemoteFunction(original: Callable, path: string): Serialized {
  function throwRemoteCallError() {
    throw new Error(`${original.name} is not a worklet, and was called by${path}`);
  }
  const serialized: Serialized = (runtime) => (runtime.context ? throwRemoteCallError : original);
  serializedValues.set(throwRemoteCallError, serialized);
  return serialized;
}

function serializeObject(value: object, path: string, source: Runtime): Serialized {
  if (typeof value === 'function') {
    if ('__workletHash' in value) return serializeWorklet(value as Worklet, path, source);
    return serializeRemoteFunction(value as Callable, path);
  }
  if (ArrayBuffer.isView(value) || types.isNativeError(value)) {
    const snapshot = structuredClone(value);
    return () => structuredClone(snapshot);
  }
  if (Array.isArray(value)) {
    const elements = Array.from(value, (element) => serializeValue(element, source, path));
    return (runtime) => elements.map((element) => element(runtime));
  }
  const typeName = value.constructor?.name ?? 'Object';
  if (typeName !== 'Object') throw new Error(`Cannot copy a value of type ${typeName} in${path}`);
  const entries = Object.entries(value).map(
    ([key, member]) => [key, serializeValue(member, source, path)] as const,
  );
  return (runtime) => Object.fromEntries(entries.map(([key, member]) => [key, member(runtime)]));
}

export function serializeValue(value: unknown, source: Runtime, path = ''): Serialized {
  const isObject = typeof value === 'function' || (typeof value === 'object' && value !== null);
  if (!isObject || nativeObjects.has(value)) return () => value;
  const serialized = serializedValues.get(value) ?? serializeObject(value, path, source);
  if (source === REACT_NATIVE_RUNTIME) serializedValues.set(value, serialized);
  return serialized;
}
