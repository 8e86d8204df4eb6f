import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError.jsx';
import { Input } from './Input.jsx';

/** A framed single-line input with its error beneath it. */
export function TextField({ errorMessage, leading, trailing, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-control border bg-surface ps-4',
          isFocused || errorMessage ? 'border-primary' : 'border-border',
          trailing ? 'pe-1' : 'pe-4',
        )}
      >
        {leading}
        <Input
          className="min-h-control min-w-0 flex-1 px-0 py-2"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} className="pt-2" />
    </View>
  );
}
