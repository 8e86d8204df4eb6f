import { clsx } from 'clsx';
import { View } from 'react-native';
import { Touchable } from '../../../shared/components/Touchable.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { hasLatinLetter, hasPersianLetter, isolateUserText } from '../../../shared/lib/text.js';
import { replaceChipsWithNames } from '../lib/noteChips.js';
import { splitLineIntoItems } from '../lib/noteLayout.js';

/** Nested Text takes no padding or radius on a phone, so a line with chips is a wrapping row. */
export function NoteLine({ line, contactTags, onPressTag }) {
  const items = splitLineIntoItems(line, contactTags);
  if (!items.some(({ tag }) => tag)) {
    return <Typography selectable>{isolateUserText(line) || ' '}</Typography>;
  }
  const plainText = items.map(({ text, tag }) => (tag ? '' : text)).join('');
  const isLeftToRight = hasLatinLetter(plainText) && !hasPersianLetter(plainText);
  return (
    <View
      className={clsx(
        'flex-wrap items-center gap-x-1',
        isLeftToRight ? 'flex-row-reverse justify-end' : 'flex-row',
      )}
    >
      {/* Screen readers get the line as one sentence, instead of word by word. */}
      <View
        accessible
        aria-label={replaceChipsWithNames(line, contactTags)}
        className="absolute inset-0"
      />
      {items.map(({ text, tag }, index) =>
        tag ? (
          <Touchable
            key={index}
            label={tag.displayName}
            onPress={() => onPressTag(tag)}
            className="-my-1 min-h-target min-w-target max-w-full justify-center"
          >
            <View className="rounded-chip bg-secondary-soft px-2.5 py-0.5">
              <Typography weight="medium" color="secondary">
                {isolateUserText(text)}
              </Typography>
            </View>
          </Touchable>
        ) : (
          <Typography key={index} aria-hidden className="max-w-full">
            {isolateUserText(text)}
          </Typography>
        ),
      )}
    </View>
  );
}
