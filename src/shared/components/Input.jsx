import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { cssInterop } from 'nativewind';
// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule names.
import { TextInput } from 'react-native';
import { usePalette } from '../hooks/usePalette.js';
import { MAX_FONT_SCALE } from './Typography.jsx';

cssInterop(BottomSheetTextInput, { className: 'style' });

/** A text input with no frame. Inside a Sheet it needs `isInSheet`, which lifts the sheet. */
export function Input({ label, isInSheet = false, isCentered = false, className, ...inputProps }) {
  const palette = usePalette();
  const Component = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <Component
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette['foreground-muted']}
      cursorColor={palette.primary}
      className={clsx(
        'font-regular text-foreground',
        // A line height moves single-line text off centre on iOS.
        inputProps.multiline ? 'text-body' : 'text-input',
        // Unlike Text, a TextInput's alignment is not mirrored under RTL.
        isCentered ? 'text-center' : 'text-right',
        className,
      )}
      {...inputProps}
    />
  );
}
