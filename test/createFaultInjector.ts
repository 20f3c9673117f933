/**
 * Counts the calls on the objects that it wraps, and fails the call at `faultIndex`.
 * A `crash` also fails every later call, so that no error handler can clean up.
 */
export function createFaultInjector(
  faultKind: 'error' | 'crash',
  faultIndex: number,
) {
  let callCount = 0;

  function wrapService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (_service, methodName) =>
        async (...parameters) => {
          const callIndex = callCount++;
          const hasCrashed = faultKind === 'crash' && callIndex > faultIndex;
          if (callIndex !== faultIndex && !hasCrashed) {
            return service[methodName](...parameters);
          }
          if (methodName === 'writeBytes' && !hasCrashed) {
            const [path, bytes] = parameters;
            await service.writeBytes(path, bytes.slice(0, bytes.length / 2));
          }
          throw new Error(
            `Injected ${faultKind} in ${methodName} at call ${callIndex}`,
          );
        },
    });
  }

  return {wrapService, getCallCount: () => callCount};
}
