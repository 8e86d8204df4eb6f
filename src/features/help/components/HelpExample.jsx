import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card.jsx';
import { Chip } from '../../../shared/components/Chip.jsx';
import { ChipRow } from '../../../shared/components/ChipRow.jsx';
import { IconLabel } from '../../../shared/components/IconLabel.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { useNow } from '../../../shared/hooks/useNow.js';
import { useSettings } from '../../../shared/hooks/useSettings.js';
import { joinClauses } from '../../../shared/i18n/formatters.js';
import { ROUTES } from '../../../shared/lib/routes.js';
import { OccurrenceList } from '../../recurrence/components/OccurrenceList.jsx';
import { listOccurrences } from '../../recurrence/lib/occurrences.js';
import { describeSchedule } from '../../recurrence/lib/scheduleSummary.js';
import { describeAdvanceAlerts } from '../../reminders/lib/reminderLabels.js';
import { buildExampleFields } from '../lib/helpExamples.js';

const OCCURRENCE_COUNT = 4;

/** The example of a help section, with its real dates and a button that opens it in the editor. */
export function HelpExample({ sectionName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow().localDateTime;
  const title = t(`help.examples.${sectionName}`);
  const draftFields = { title, ...buildExampleFields(sectionName, now, useSettings()) };
  const { repeat, advanceMinutes } = draftFields;

  return (
    <Card className="px-4 pb-2 pt-3">
      <Typography weight="medium">{title}</Typography>
      <IconLabel icon={repeat ? Repeat : BellRing} className="pb-1">
        {repeat ? describeSchedule(draftFields, t) : describeAdvanceAlerts(advanceMinutes, t)}
      </IconLabel>
      <OccurrenceList
        occurrences={listOccurrences(draftFields, {
          afterDateTime: now,
          maxCount: OCCURRENCE_COUNT,
        })}
      />
      <ChipRow className="pt-1">
        <Chip
          variant="primarySoft"
          text={t('help.useExample')}
          label={joinClauses([t('help.useExample'), title], t)}
          onPress={() => navigation.navigate(ROUTES.reminderEditor, { draftFields })}
        />
      </ChipRow>
    </Card>
  );
}
