import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { FADE_IN } from '../styles/motion.js';
import { TextButton } from './TextButton.jsx';
import { Typography } from './Typography.jsx';

export function Snackbar({ message, actionLabel, onAction }) {
  useAnnouncement(message);
  return (
    <Animated.View entering={FADE_IN}>
      <View
        role="status"
        className="min-h-control flex-row items-center gap-3 rounded-control bg-foreground px-4"
      >
        <Typography variant="label" color="background" className="flex-1 py-2">
          {message}
        </Typography>
        {actionLabel && <TextButton label={actionLabel} color="background" onPress={onAction} />}
      </View>
    </Animated.View>
  );
}
