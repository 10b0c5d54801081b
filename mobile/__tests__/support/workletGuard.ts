// On a phone, a worklet that calls a plain function crashes the app. Jest and browsers have one thread, and
// let it pass. So each worklet of ours is inspected as the Babel plugin finishes it.
const faults = new Set();

/** Their libraries make these worklets on a phone, and plain functions under jest. */
const NATIVE_WORKLETS = ['scheduleOnRN', 'cancelAnimation'];

Object.defineProperty(Function.prototype, '__initData', {
  set(initData) {
    Object.defineProperty(this, '__initData', { value: initData, configurable: true, enumerable: true });
    if (initData.location.includes('node_modules')) return;
    for (const [name, value] of Object.entries(this.__closure)) {
      const isPlain =
        typeof value === 'function' && !('__workletHash' in value) && !NATIVE_WORKLETS.includes(name);
      if (isPlain && new RegExp(`(?<![.\\w])${name}\\(`).test(initData.code))
        faults.add(`A worklet in ${initData.location} calls ${name}, which is not one.`);
    }
  },
});

afterAll(() => expect([...faults]).toEqual([]));
