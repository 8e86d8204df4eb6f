import { View } from 'react-native';
import { Typography } from './Typography.jsx';

/** A centred illustration and explanation, for empty, denied and failed states. */
export function EmptyState({ illustration, title, message, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-5 py-6">
      {illustration}
      <Typography role="heading" variant="heading" weight="bold" isCentered>
        {title}
      </Typography>
      <Typography variant="label" color="foreground-muted" isCentered className="max-w-64">
        {message}
      </Typography>
      {children && <View className="gap-3 self-stretch pb-16 pt-5">{children}</View>}
    </View>
  );
}
