import { View } from 'react-native';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { TextButton } from './TextButton.jsx';
import { Typography } from './Typography.jsx';

export function WarningNotice({ icon, message, actionLabel, onAction }) {
  return (
    <Card variant="warning" className="mb-2 flex-row items-center gap-2 px-4 py-0.5 narrow:px-3">
      <Icon glyph={icon} size="small" color="warning" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Typography variant="label" color="warning" className="py-2">
          {message}
        </Typography>
        <TextButton label={actionLabel} color="warning" onPress={onAction} />
      </View>
    </Card>
  );
}
