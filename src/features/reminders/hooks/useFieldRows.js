import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Music from 'lucide-react-native/icons/music';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useSettings } from '../../../shared/hooks/useSettings.js';
import { formatCompactDateTime } from '../../../shared/i18n/formatters.js';
import { resolveMelody } from '../../melodies/lib/melodies.js';
import { getEndKind } from '../../recurrence/lib/ruleDefaults.js';
import { repeatRuleSchema } from '../../recurrence/lib/scheduleSchema.js';
import { describeEnd, describeRepeat } from '../../recurrence/lib/scheduleSummary.js';
import { describeAdvanceAlerts } from '../lib/reminderLabels.js';

/** Returns the `{ icon, title, value }` of each row that the editor and the detail screen share. */
export function useFieldRows(draft) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { startAt, repeat, advanceMinutes, melodyId } = draft;
  const isRuleIncomplete = repeat !== null && !v.is(repeatRuleSchema, repeat);
  return {
    start: {
      icon: Clock,
      title: t('reminders.fields.startAt'),
      value: formatCompactDateTime(startAt, t),
    },
    repeat: {
      icon: Repeat,
      title: t('reminders.fields.repeat'),
      value: isRuleIncomplete ? t(`recurrence.kinds.${repeat.kind}`) : describeRepeat(draft, t),
    },
    end: {
      icon: Flag,
      title: t('reminders.fields.end'),
      value: describeEnd(draft, t, 'full') ?? t(`recurrence.end.kinds.${getEndKind(draft)}`),
    },
    advance: {
      icon: BellRing,
      title: t('reminders.fields.advanceMinutes'),
      value: describeAdvanceAlerts(advanceMinutes, t),
    },
    melody: {
      icon: Music,
      title: t('melodies.title'),
      value: resolveMelody(melodyId, settings).nameFa,
    },
  };
}
