import LottieView from 'lottie-react-native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import animation from '../assets/lottie/sleeping-mascot.json';
import tokens from '../styles/tokens.json';
import { Mascot } from './Mascot.jsx';

const SIZE = { width: tokens.mascotSizes.large, height: tokens.mascotSizes.large };

export function SleepingMascot() {
  const shouldReduceMotion = useReducedMotion();
  if (shouldReduceMotion) return <Mascot pose="asleep" size="large" />;
  return (
    <View aria-hidden style={SIZE}>
      <LottieView source={animation} autoPlay loop style={StyleSheet.absoluteFill} />
    </View>
  );
}
