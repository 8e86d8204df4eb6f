import { clsx } from 'clsx';
import { View } from 'react-native';
import { Touchable } from './Touchable.jsx';
import { Typography } from './Typography.jsx';

/** `getText(option)` is shown; `getLabel(option)` replaces it for screen readers. */
export function SegmentedControl({ options, value, getText, getLabel = getText, onChange }) {
  return (
    <View className="flex-row rounded-control bg-surface-muted px-1">
      {options.map((option) => {
        const isChecked = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={getLabel(option)}
            aria-checked={isChecked}
            onPress={() => onChange(option)}
            className="min-w-target py-1"
          >
            <View
              className={clsx(
                'min-h-9 justify-center rounded-inner border px-2',
                isChecked ? 'border-border bg-surface' : 'border-transparent bg-transparent',
              )}
            >
              <Typography
                variant="label"
                weight={isChecked ? 'bold' : 'regular'}
                color={isChecked ? 'foreground' : 'foreground-muted'}
                isCentered
              >
                {getText(option)}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
