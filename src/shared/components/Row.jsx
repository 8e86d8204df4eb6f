import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Typography } from './Typography.jsx';

/** An icon, a title and either a `value` or a control. It wraps when they do not fit on a line. */
export function Row({ icon, title, value, trailingIcon, children }) {
  return (
    <View className="min-h-control flex-row items-center gap-2.5 py-1.5">
      <Icon glyph={icon} color="foreground-muted" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography variant="label" weight="medium">
          {title}
        </Typography>
        {value ? (
          <Typography variant="label" color="foreground-muted">
            {value}
          </Typography>
        ) : (
          children
        )}
      </View>
      {trailingIcon && <Icon glyph={trailingIcon} size="small" color="foreground-muted" />}
    </View>
  );
}
