const started = [];
afterEach(async () => {
  while (started.length > 0) await started.pop().stop();
});

/** Stops it when the test ends, the last started first. */
export function stopAfter<Thing extends { stop(): unknown }>(thing: Thing): Thing {
  started.push(thing);
  return thing;
}
