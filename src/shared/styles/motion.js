// Reanimated runs these on the UI thread, and skips them when the OS asks for reduced motion.
import { Easing, FadeIn, FadeOut } from 'react-native-reanimated';
import tokens from './tokens.json';

export const TIMING = { duration: tokens.motionDurationMs, easing: Easing.out(Easing.cubic) };
export const FADE_IN = FadeIn.duration(tokens.motionDurationMs);
export const FADE_OUT = FadeOut.duration(tokens.motionDurationMs);
