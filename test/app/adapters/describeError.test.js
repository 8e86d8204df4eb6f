import { describeError } from '../../../src/app/adapters/describeError.js';

const HERMES_FRAMES = [
  'at saveReminder (address at index.android.bundle:1:2345)',
  'at map (native)',
];

function buildHermesError(message) {
  const error = new TypeError(message);
  error.stack = [String(error), ...HERMES_FRAMES].join('\n    ');
  return error;
}

test.each([
  ['an empty message', ''],
  ['a message that also occurs in a frame', 'save'],
  ['a one-line message', 'Cannot save «قسط وام»'],
  ['a multi-line message', 'Cannot save:\nتماس با علی\r\n09120001234'],
  [
    'a message that looks like frames',
    'Dinner\n    at home (with Ali:18:30)\n    at work (native)',
  ],
])('returns only the name and the frames of an error with %s', (_description, message) => {
  expect(describeError(buildHermesError(message))).toEqual({
    name: 'TypeError',
    frames: HERMES_FRAMES,
  });
});

test('omits a message that was replaced after the stack was captured', () => {
  const error = buildHermesError('Call Ali\n    at 18:30:00');
  error.message = 'Save failed';

  expect(describeError(error).frames).toEqual(HERMES_FRAMES);
});

test('omits the cause and other properties', () => {
  const error = Object.assign(buildHermesError(''), { cause: new Error('قسط'), title: 'قسط' });

  expect(describeError(error)).toEqual({ name: 'TypeError', frames: HERMES_FRAMES });
});

test('returns no frames for an error without a stack', () => {
  const error = Object.assign(new Error('قسط'), { stack: undefined });

  expect(describeError(error)).toEqual({ name: 'Error', frames: [] });
});

test.each([
  ['قسط وام', 'NonError(string)'],
  [9120001234, 'NonError(number)'],
  [{ name: 'علی', stack: '    at home (native)' }, 'NonError(object)'],
  [null, 'NonError(object)'],
  [undefined, 'NonError(undefined)'],
])('returns only the type of the thrown value %p', (value, expectedName) => {
  expect(describeError(value)).toEqual({ name: expectedName, frames: [] });
});
