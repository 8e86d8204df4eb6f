// A Hermes frame: `at save (address at index.android.bundle:1:2345)` or `at map (native)`.
const STACK_FRAME = /^ {4}at .+ \((?:native|.+:\d+:\d+)\)$/;

/**
 * Returns `{ name, frames }` for any thrown value. It omits the message and the content of a value
 * that is not an Error, because either can hold a reminder's title, its note or a contact.
 */
export function describeError(error) {
  if (!(error instanceof Error)) return { name: `NonError(${typeof error})`, frames: [] };

  // `stack` starts with the message, whose own lines can look like frames.
  const messageLines = String(error.message).split('\n');
  const frames = String(error.stack)
    .split('\n')
    .filter((line) => STACK_FRAME.test(line) && !messageLines.includes(line))
    .map((line) => line.trim());
  return { name: error.name, frames };
}
