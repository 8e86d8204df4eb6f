import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge.jsx';
import { CheckMark } from '../../../shared/components/CheckMark.jsx';
import { RowGroupCell } from '../../../shared/components/RowGroupCell.jsx';
import { Touchable } from '../../../shared/components/Touchable.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { joinClauses } from '../../../shared/i18n/formatters.js';
import { isolateUserText } from '../../../shared/lib/text.js';
import { formatContactDetail } from '../lib/formatContactDetail.js';

export const ContactRow = memo(function ContactRow({
  contact,
  isChecked,
  isFirst,
  isLast,
  onToggle,
}) {
  const { t } = useTranslation();
  const [initial] = contact.name;
  const detail = formatContactDetail(contact, t);
  return (
    <RowGroupCell isFirst={isFirst} isLast={isLast}>
      <Touchable
        role="checkbox"
        label={joinClauses([contact.name, detail], t)}
        aria-checked={isChecked}
        onPress={() => onToggle(contact.id)}
        className="flex-row items-center gap-3 py-2.5"
      >
        <Badge>
          <Typography variant="label" weight="bold" color="secondary">
            {initial}
          </Typography>
        </Badge>
        <View className="flex-1">
          <Typography weight="medium" numberOfLines={1}>
            {isolateUserText(contact.name)}
          </Typography>
          <Typography variant="caption" color="foreground-muted" numberOfLines={1}>
            {detail}
          </Typography>
        </View>
        <CheckMark isChecked={isChecked} />
      </Touchable>
    </RowGroupCell>
  );
});
