import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tokens from '../styles/tokens.json';

const ADD_BUTTON_CLEARANCE = tokens.spacing['add-button'] + tokens.spacing.gutter;

/** Returns the padding that keeps content clear of the home bar and, if present, the "+" button. */
export function useBottomPadding({ hasAddButton = false } = {}) {
  const { bottom } = useSafeAreaInsets();
  return bottom + tokens.spacing.gutter + (hasAddButton ? ADD_BUTTON_CLEARANCE : 0);
}
