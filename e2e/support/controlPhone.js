/** Calls a simulation control of the preview's fake `service`. */
export function callFake(page, service, method, argument) {
  return page.evaluate((call) => globalThis.doughkeep.services[call.service][call.method](call.argument), {
    service,
    method,
    argument,
  });
}

/** Calls an action of the preview's store. */
export function callAction(page, action, ...actionArguments) {
  return page.evaluate(
    (call) => globalThis.doughkeep.store.getState()[call.action](...call.actionArguments),
    { action, actionArguments },
  );
}
