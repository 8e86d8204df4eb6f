import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { WheelFrame } from '../../src/shared/components/wheel/WheelFrame.jsx';
import { listWheelValues, readText } from '../support/queries.js';
import { renderApp } from '../support/renderApp.jsx';
import { openQuickSheet, pickTime } from '../support/userActions.js';
import { visitEveryScreen } from '../support/visitEveryScreen.js';

function listControls() {
  return screen.root
    .findAll(
      ({ type, props }) =>
        typeof type === 'string' &&
        (type === 'TextInput' || props.onClick || props.onAccessibilityAction),
    )
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => ({
      name: element.props['aria-label'] ?? element.props.accessibilityLabel ?? readText(element),
      role:
        element.type === 'TextInput'
          ? 'textbox'
          : (element.props.role ?? element.props.accessibilityRole),
    }));
}

test('every control on every screen has a role and a Persian name', async () => {
  const controls = await visitEveryScreen({}, listControls);

  expect(controls.length).toBeGreaterThan(500);
  expect(controls.filter(({ name, role }) => !role || !/[آ-ی]{2}/.test(name))).toEqual([]);
});

test.each([
  [1, 1],
  [2, 2],
])('at font scale %i the wheel has %i parts', async (fontScale, expectedCount) => {
  await renderApp({ fontScale });

  await openQuickSheet();

  expect(screen.UNSAFE_getAllByType(WheelFrame)).toHaveLength(expectedCount);
});

test("enlarged text takes the font's own line height", async () => {
  await renderApp({ fontScale: 2 });

  expect(screen.getByText('هنوز یادآوری ندارید')).toHaveStyle({
    fontSize: 20,
    lineHeight: undefined,
  });
});

describe('right to left', () => {
  beforeEach(async () => {
    await renderApp();
    await openQuickSheet();
  });

  test('18:05 has its hour last in the row, which is the left', async () => {
    await pickTime('18:05');

    expect(listWheelValues().slice(-2)).toEqual(['۰۵', '۱۸']);
  });

  test('text has the alignment that a phone mirrors to the right edge', () => {
    expect(screen.getByRole('heading')).toHaveStyle({ textAlign: 'left' });
  });

  test('an input, which a phone does not mirror, is aligned right', () => {
    expect(screen.getByLabelText('عنوان')).toHaveProp('textAlign', 'right');
  });
});
