import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useBottomPadding } from '../hooks/useBottomPadding.js';
import tokens from '../styles/tokens.json';

// FlashList would otherwise scroll past a row that is inserted above the first visible one.
const SCROLL_ANCHORING = { disabled: true };

/** A screen's virtualized list. It returns to its top whenever `scrollResetKey` changes. */
export function ScreenList({ hasAddButton, scrollResetKey, ...listProps }) {
  const listRef = useRef(null);
  const paddingBottom = useBottomPadding({ hasAddButton });

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ paddingHorizontal: tokens.spacing.gutter, paddingBottom }}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
