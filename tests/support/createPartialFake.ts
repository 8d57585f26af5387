/** Checks `members` against a large library type. Reading any other member throws. */
export function createPartialFake<T extends object>(members: Partial<T>): T {
  return new Proxy(members, {
    get(target, key, receiver) {
      if (key in target || key === 'then' || typeof key === 'symbol') {
        return Reflect.get(target, key, receiver);
      }
      throw new Error(`The fake has no member "${key}"`);
    },
  }) as T;
}
