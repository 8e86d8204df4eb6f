import { screen } from '@testing-library/react-native';

const DIRECTION_MARKS = /[\u200E\u200F\u2066-\u2069]/g;

export function removeDirectionMarks(text) {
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
  return screen
    .queryAllByRole('switch')
    .map(({ props }) => props.accessibilityLabel.replace('روشن بودن ', ''));
}

export function getWheel(label) {
  return screen.getByRole('adjustable', { name: label });
}

export function readWheel(label) {
  return getWheel(label).props['aria-valuetext'];
}
