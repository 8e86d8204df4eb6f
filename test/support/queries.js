import { screen, within } from '@testing-library/react-native';
import { FadingCell } from '../../src/features/reminders/components/list/FadingCell.jsx';

const DIRECTION_MARKS = /[\u200E\u200F\u2066-\u2069]/g;

function removeDirectionMarks(text) {
  return text.replace(DIRECTION_MARKS, '');
}

/** Returns the visible text under `element`, with a space between its Text nodes. */
export function readText(element) {
  const texts = element.children.map((child) =>
    typeof child === 'string' ? child : readText(child),
  );
  return removeDirectionMarks(texts.join(' ')).replace(/\s+/g, ' ').trim();
}

/** Returns each line of the visible occurrence lists: «شنبه ۱۹ دی ۱۴۰۵ ۱۲:۳۰». */
export function listShownOccurrences() {
  return screen.queryAllByRole('listitem').map(readText);
}

/** Returns the titles of the list's rows, from top to bottom. */
export function listRowTitles() {
  // Recycled cells are positioned by index, in any tree order.
  return screen
    .UNSAFE_queryAllByType(FadingCell)
    .sort((first, second) => first.props.index - second.props.index)
    .flatMap((cell) => within(cell).queryAllByRole('switch'))
    .map(({ props }) => props.accessibilityLabel.replace('روشن بودن ', ''));
}

/** Returns the value of each visible wheel, from right to left. */
export function listWheelValues() {
  return screen.queryAllByRole('adjustable').map(({ props }) => props['aria-valuetext']);
}
