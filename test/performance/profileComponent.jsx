import { Profiler } from 'react';

/**
 * Returns a `jest.mock` replacement for `actualModule` in which the component `name` renders inside
 * a Profiler. Its `onRender` mock receives the component's props on each commit of its subtree.
 * The component must not be a `memo`, since the wrapper would render where it bails out.
 */
export function profileComponent(actualModule, name) {
  const Component = actualModule[name];
  const onRender = jest.fn();

  function ProfiledComponent(props) {
    return (
      <Profiler id={name} onRender={() => onRender(props)}>
        <Component {...props} />
      </Profiler>
    );
  }

  return { ...actualModule, [name]: Object.assign(ProfiledComponent, { onRender }) };
}

/** Resolves to the props of each render of a profiled component during `performAction`. */
export async function recordRenders({ onRender }, performAction) {
  onRender.mockClear();
  await performAction();
  return onRender.mock.calls.map(([props]) => props);
}
