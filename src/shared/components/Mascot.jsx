import { View } from 'react-native';
import Asleep from '../assets/mascot/asleep.svg';
import Happy from '../assets/mascot/happy.svg';
import Idle from '../assets/mascot/idle.svg';
import Ringing from '../assets/mascot/ringing.svg';
import Worried from '../assets/mascot/worried.svg';
import tokens from '../styles/tokens.json';

const POSES = { asleep: Asleep, happy: Happy, idle: Idle, ringing: Ringing, worried: Worried };

export function Mascot({ pose, size = 'medium' }) {
  const Pose = POSES[pose];
  return (
    <View aria-hidden>
      <Pose width={tokens.mascotSizes[size]} height={tokens.mascotSizes[size]} />
    </View>
  );
}
