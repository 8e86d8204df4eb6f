import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../i18n/formatters.js';
import { parseTypedInteger } from '../lib/text.js';
import { IconButton } from './IconButton.jsx';
import { Input } from './Input.jsx';

/**
 * An integer from 1 to `max`, stepped or typed. A typed number is passed on unclamped, and other
 * text as 0, so that validation names the problem and nothing is corrected silently.
 */
export function Stepper({ label, value, max, onChange }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState(null);

  function changeText(text) {
    setTypedText(text);
    onChange(parseTypedInteger(text) ?? 0);
  }

  function stepValue(step) {
    setTypedText(null);
    onChange(Math.min(max, Math.max(1, value + step)));
  }

  const isTypedTextCurrent = typedText !== null && (parseTypedInteger(typedText) ?? 0) === value;
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon={Plus}
        size="small"
        variant="muted"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => stepValue(1)}
      />
      <Input
        label={label}
        value={isTypedTextCurrent ? typedText : formatNumber(value, t)}
        onChangeText={changeText}
        inputMode="numeric"
        selectTextOnFocus
        isCentered
        className="min-h-target w-14 rounded-inner border border-border-strong p-0"
      />
      <IconButton
        icon={Minus}
        size="small"
        variant="muted"
        label={t('common.decrease', { label })}
        isDisabled={value <= 1}
        onPress={() => stepValue(-1)}
      />
    </View>
  );
}
