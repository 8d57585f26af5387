import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/rendering/graphics/graphicsContext';

import { markNativeObject, type Callable } from './serialization';

export interface FakeNativeSkia {
  skia: SkiaApi;
  /** The contents that `Data.fromURI` reads. */
  files: Map<string, Uint8Array>;
  /** Created and not yet disposed. */
  liveObjects: Set<object>;
  /** By `Type.method`. */
  callCounts: Map<string, number>;
  callsOutsideRenderRuntime: Set<string>;
  /** A call with this name throws. */
  failingCallName: string | null;
  /** False skips rasterisation, which dominates the time on the CPU. */
  isDrawingEnabled: boolean;
  /** Returns the CanvasKit object behind a wrapper. Throws if it is disposed. */
  unwrapValue(value: unknown): unknown;
}

/** A canvas belongs to its surface or recorder. */
const UNOWNED_TYPE_NAME = 'Canvas';

/**
 * Wraps Skia's CanvasKit implementation, and adds the rules of its C++ implementation. The pointer
 * of a native buffer is a function that creates the image.
 */
export function createFakeNativeSkia(
  cpuSkia: SkiaApi,
  getRuntimeName: () => string,
): FakeNativeSkia {
  const wrappedObjects = new WeakMap<object, object>();
  const disposedObjects = new WeakSet<object>();

  function unwrapValue(value: unknown): unknown {
    if (Array.isArray(value)) return Array.from(value, unwrapValue);
    const target = wrappedObjects.get(value as object);
    if (target && disposedObjects.has(target))
      throw new Error('Attempted to access a disposed object');
    return target ?? value;
  }

  function recordCall(name: string) {
    fake.callCounts.set(name, (fake.callCounts.get(name) ?? 0) + 1);
    const runtimeName = getRuntimeName();
    if (runtimeName !== 'render') fake.callsOutsideRenderRuntime.add(`${runtimeName}: ${name}`);
  }

  function wrapResult(result: unknown): unknown {
    if (result instanceof Promise) return result.then(wrapResult);
    const typeName = (result as { __typename__?: string } | null)?.__typename__;
    if (!typeName) return result;
    if (typeName !== UNOWNED_TYPE_NAME) fake.liveObjects.add(result as object);
    return wrapObject(result as object, typeName);
  }

  function wrapObject<T extends object>(target: T, typeName: string): T {
    const wrapper: T = new Proxy(target, {
      get(_target, key) {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function') {
          return target === api && member ? wrapObject(member, String(key)) : member;
        }
        const name = `${typeName}.${String(key)}`;
        return (...values: unknown[]) => {
          recordCall(name);
          if (name === fake.failingCallName) throw new Error(`${name} failed`);
          const [receiver, ...callArguments] = [wrapper, ...values].map(unwrapValue);
          if (!fake.isDrawingEnabled && name.startsWith('Canvas.draw')) return undefined;
          const result = (member as Callable).apply(receiver, callArguments);
          if (key === 'dispose') {
            fake.liveObjects.delete(target);
            disposedObjects.add(target);
          }
          return result === target ? wrapper : wrapResult(result);
        };
      },
    });
    wrappedObjects.set(wrapper, target);
    return markNativeObject(wrapper);
  }

  const extendFactory = <T extends object>(factory: T, members: Partial<T>): T =>
    Object.assign(Object.create(factory), members);

  const api: SkiaApi = {
    ...cpuSkia,
    MakeVertices(mode, positions, textureCoordinates, colors, indices) {
      if (colors?.some((color) => color.some((component) => component > 1))) {
        throw new Error('The C++ implementation draws a colour component above 1 as opaque black');
      }
      return cpuSkia.MakeVertices(mode, positions, textureCoordinates, colors, indices);
    },
    Data: extendFactory(cpuSkia.Data, {
      // The C++ implementation ignores `byteOffset` and `length`.
      fromBytes: (bytes) => cpuSkia.Data.fromBytes(new Uint8Array(bytes.buffer).slice()),
      fromURI: async (uri) => cpuSkia.Data.fromBytes(fake.files.get(uri) ?? new Uint8Array()),
    }),
    Image: extendFactory(cpuSkia.Image, {
      MakeImageFromNativeBuffer: (pointer) => (pointer as () => SkImage)(),
    }),
    Surface: extendFactory(cpuSkia.Surface, {
      MakeOffscreen: (width, height) => cpuSkia.Surface.Make(width, height),
    }),
  };

  const fake: FakeNativeSkia = {
    skia: wrapObject(api, 'Skia'),
    files: new Map(),
    liveObjects: new Set(),
    callCounts: new Map(),
    callsOutsideRenderRuntime: new Set(),
    failingCallName: null,
    isDrawingEnabled: true,
    unwrapValue,
  };
  return fake;
}
