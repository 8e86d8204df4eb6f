import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../shared/components/Icon.jsx';
import { Touchable } from '../../../shared/components/Touchable.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText.js';
import { HELP_TOPICS } from '../lib/helpTopics.js';

export function TopicTile({ topicId, isHighlighted, onPress }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const title = t(`help.topics.${topicId}.title`);
  const selectColor = (color) => (isHighlighted ? 'on-primary' : color);
  return (
    <Touchable
      label={title}
      onPress={onPress}
      className={clsx(
        'grow items-start rounded-card border px-4 py-3',
        isLargeText ? 'w-full' : 'w-2/5',
        isHighlighted ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      <Icon glyph={HELP_TOPICS[topicId].icon} color={selectColor('primary')} />
      <Typography weight="bold" color={selectColor('foreground')} className="pt-1.5">
        {title}
      </Typography>
      <Typography variant="caption" color={selectColor('foreground-muted')}>
        {t(`help.topics.${topicId}.subtitle`)}
      </Typography>
    </Touchable>
  );
}
