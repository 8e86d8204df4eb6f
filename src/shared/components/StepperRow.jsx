import { View } from 'react-native';
import { Stepper } from './Stepper.jsx';
import { Typography } from './Typography.jsx';

/** A Stepper beside `text` that states its value in words. */
export function StepperRow({ text, ...stepperProps }) {
  return (
    <View className="flex-row items-center gap-2">
      <Typography weight="medium" className="flex-1">
        {text}
      </Typography>
      <Stepper {...stepperProps} />
    </View>
  );
}
