import {createIsolatedRuntime} from './createIsolatedRuntime';

const {runTaskSync} = createIsolatedRuntime();

it('runs a worklet with its captured values and worklets', () => {
  const offsets = [1, 2];
  function addOffset(value) {
    'worklet';
    return value + offsets[1];
  }
  function addOffsets(values) {
    'worklet';
    return values.map(value => addOffset(value));
  }

  const result = runTaskSync(addOffsets, Uint8Array.of(10, 20));

  expect(result).toEqual(Uint8Array.of(12, 22));
});

it('rejects a call to a function without the directive', () => {
  const getValue = () => 1;
  function callHelper() {
    'worklet';
    return getValue();
  }

  expect(() => runTaskSync(callHelper)).toThrow(
    'non-worklet function "getValue"',
  );
});

it('rejects a captured class instance', () => {
  const date = new Date();
  function readTime() {
    'worklet';
    return date.getTime();
  }

  expect(() => runTaskSync(readTime)).toThrow('instance of Date');
});

it('does not share an argument with the worklet', () => {
  const state = {count: 0};
  function incrementCount(target) {
    'worklet';
    target.count += 1;
  }

  runTaskSync(incrementCount, state);

  expect(state.count).toBe(0);
});

it('shares a listed native object with the worklet', () => {
  const frame = {dispose: jest.fn()};
  function disposeFrame(target) {
    'worklet';
    target.dispose();
  }

  createIsolatedRuntime([frame]).runTaskSync(disposeFrame, frame);

  expect(frame.dispose).toHaveBeenCalledTimes(1);
});
