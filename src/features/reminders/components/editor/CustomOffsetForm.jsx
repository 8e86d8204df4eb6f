import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { Button } from '../../../../shared/components/Button.jsx';
import { DashedLine } from '../../../../shared/components/DashedLine.jsx';
import { FieldError } from '../../../../shared/components/FieldError.jsx';
import { SegmentedControl } from '../../../../shared/components/SegmentedControl.jsx';
import { Stepper } from '../../../../shared/components/Stepper.jsx';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../../shared/lib/localDateTime.js';
import { advanceOffsetSchema, MAX_ADVANCE_MINUTES } from '../../lib/draftSchema.js';

const MINUTES_BY_UNIT = { minute: 1, hour: MINUTES_PER_HOUR, day: MINUTES_PER_DAY };

/** `onSubmit` receives a valid advance offset in minutes. */
export function CustomOffsetForm({ onSubmit }) {
  const { t } = useTranslation();
  const [amount, setAmount] = useState(2);
  const [unit, setUnit] = useState('hour');
  const offset = amount * MINUTES_BY_UNIT[unit];
  const { issues } = v.safeParse(advanceOffsetSchema, offset);

  return (
    <>
      <DashedLine />
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <Stepper
          label={t('reminders.advance.amount')}
          value={amount}
          max={MAX_ADVANCE_MINUTES / MINUTES_BY_UNIT[unit]}
          onChange={setAmount}
        />
        <SegmentedControl
          options={Object.keys(MINUTES_BY_UNIT)}
          value={unit}
          getText={(option) => t(`dates.fields.${option}`)}
          onChange={setUnit}
        />
      </View>
      <FieldError message={issues && t(issues[0].message)} />
      <Button
        variant="outlined"
        label={t('reminders.advance.addCustom')}
        isDisabled={Boolean(issues)}
        onPress={() => onSubmit(offset)}
      />
    </>
  );
}
