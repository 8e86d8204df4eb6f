import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useIsCompactWidth } from '../hooks/useIsCompactWidth.js';
import { usePalette } from '../hooks/usePalette.js';
import { Card } from './Card.jsx';
import { DashedLine } from './DashedLine.jsx';
import { Mascot } from './Mascot.jsx';
import { Typography } from './Typography.jsx';

/** The mascot with a speech bubble: a small `caption` above the text in `children`. */
export function MascotMessage({ pose, caption, children }) {
  const palette = usePalette();
  const isCompactWidth = useIsCompactWidth();
  return (
    <View>
      <View accessible className="flex-row items-center">
        <Card className="flex-1 px-4 py-2.5">
          <Typography variant="caption" color="foreground-muted">
            {caption}
          </Typography>
          {children}
        </Card>
        <View className="-ms-px">
          <Svg width={9} height={16}>
            <Path d="M9 0 1 8l8 8" fill={palette.surface} stroke={palette.border} />
          </Svg>
        </View>
        <Mascot pose={pose} size={isCompactWidth ? 'small' : 'medium'} />
      </View>
      <DashedLine className="pt-1" />
    </View>
  );
}
