import {Skia} from '@shopify/react-native-skia';
import {types} from 'node:util';
import {createContext, runInContext} from 'node:vm';

/** Reading a global of a `vm` context is slow enough to dominate pixel loops. */
const CACHED_GLOBALS = 'Math, Infinity';

function isPlainObject(value) {
  const prototype = Object.getPrototypeOf(value);
  return prototype !== null && Object.getPrototypeOf(prototype) === null;
}

/** Copies `value` into `realm` by the rules of react-native-worklets. */
function copyValue(value, realm, copyFunction, nativeObjects) {
  const copy = member => copyValue(member, realm, copyFunction, nativeObjects);
  if (nativeObjects.includes(value) || value?.__typename__) {
    return value;
  }
  if (typeof value === 'function') {
    return copyFunction(value);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return realm.Array.from(value, copy);
  }
  if (types.isArrayBuffer(value)) {
    return new realm.Uint8Array(new Uint8Array(value)).buffer;
  }
  if (types.isTypedArray(value)) {
    const TypedArray = realm[value[Symbol.toStringTag]];
    return new TypedArray(copy(value.buffer), value.byteOffset, value.length);
  }
  if (types.isMap(value) || types.isSet(value)) {
    return new realm[value.constructor.name](copy([...value]));
  }
  if (types.isRegExp(value)) {
    return new realm.RegExp(value.source, value.flags);
  }
  if (types.isNativeError(value)) {
    const {name, message, stack} = value;
    return Object.assign(new realm.Error(message), {name, stack});
  }
  if (isPlainObject(value)) {
    return realm.Object.fromEntries(copy(Object.entries(value)));
  }
  throw new Error(
    `An instance of ${value.constructor?.name} cannot be copied between runtimes`,
  );
}

/**
 * Runs worklets as a phone does: from their serialized code and closure, in a JavaScript
 * context that has only the language's own globals. Calling a function that lacks the
 * `'worklet'` directive throws, and so does capturing a class instance.
 *
 * `nativeObjects` lists objects and functions that stand in for native ones, such as a
 * camera frame or `scheduleOnRN`. Like Skia's, they are shared instead of copied.
 */
export function createIsolatedRuntime(nativeObjects: unknown[] = []) {
  const context = createContext({console, performance});
  const workerRealm = runInContext('globalThis.global = globalThis', context);
  const sharedObjects = [Skia, ...nativeObjects];
  const compiledWorklets = new Map();
  const workletCopies = new WeakMap();

  function compileWorklet({__workletHash: hash, __initData: {code, location}}) {
    if (!compiledWorklets.has(hash)) {
      const source = `((${CACHED_GLOBALS}) => (${code}\n))(${CACHED_GLOBALS})`;
      compiledWorklets.set(
        hash,
        runInContext(source, context, {filename: `worklet:${location}`}),
      );
    }
    return compiledWorklets.get(hash);
  }

  function copyWorklet(worklet) {
    if (worklet.__workletHash === undefined) {
      return () => {
        throw new Error(
          `Tried to call the non-worklet function "${worklet.name}" on a worklet runtime`,
        );
      };
    }
    if (!workletCopies.has(worklet)) {
      const receiver = {__closure: copyToWorker(worklet.__closure)};
      receiver._recur = compileWorklet(worklet).bind(receiver);
      workletCopies.set(worklet, receiver._recur);
    }
    return workletCopies.get(worklet);
  }

  function copyToWorker(value) {
    return copyValue(value, workerRealm, copyWorklet, sharedObjects);
  }

  function copyFromWorker(value) {
    return copyValue(value, globalThis, () => undefined, sharedObjects);
  }

  function runTaskSync(task, ...taskArguments) {
    try {
      return copyFromWorker(copyToWorker(task)(...copyToWorker(taskArguments)));
    } catch (error) {
      throw copyFromWorker(error);
    }
  }

  return {
    runTaskSync,
    runTask: async (task, ...taskArguments) =>
      runTaskSync(task, ...taskArguments),
  };
}
