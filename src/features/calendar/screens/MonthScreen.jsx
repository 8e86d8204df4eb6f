import Sun from 'lucide-react-native/icons/sun';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../../shared/components/AddButton.jsx';
import { Card } from '../../../shared/components/Card.jsx';
import { Chip } from '../../../shared/components/Chip.jsx';
import { DashedLine } from '../../../shared/components/DashedLine.jsx';
import { IconLabel } from '../../../shared/components/IconLabel.jsx';
import { Mascot } from '../../../shared/components/Mascot.jsx';
import { RowGroupCell } from '../../../shared/components/RowGroupCell.jsx';
import { Screen } from '../../../shared/components/Screen.jsx';
import { ScreenHeader } from '../../../shared/components/ScreenHeader.jsx';
import { ScreenList } from '../../../shared/components/ScreenList.jsx';
import { SectionTitle } from '../../../shared/components/SectionTitle.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { useNow } from '../../../shared/hooks/useNow.js';
import { useSettings } from '../../../shared/hooks/useSettings.js';
import { formatDay } from '../../../shared/i18n/formatters.js';
import { getDayNumber } from '../../../shared/lib/localDateTime.js';
import { ROUTES } from '../../../shared/lib/routes.js';
import { QuickSheet } from '../../reminders/components/quick/QuickSheet.jsx';
import { useReminders } from '../../reminders/hooks/useReminders.js';
import { findStartOnDay } from '../../reminders/lib/startTimes.js';
import { AgendaRow } from '../components/AgendaRow.jsx';
import { MonthPanel } from '../components/MonthPanel.jsx';
import { listDayAgenda } from '../lib/agenda.js';
import { describeHolidays } from '../lib/describeHolidays.js';

export function MonthScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow().localDateTime;
  const reminders = useReminders();
  const todayNumber = getDayNumber(now);
  const [dayNumber, setDayNumber] = useState(todayNumber);
  const [isAdding, setIsAdding] = useState(false);
  const agenda = useMemo(
    () => listDayAgenda(reminders, dayNumber, now),
    [reminders, dayNumber, now],
  );
  const startAt = findStartOnDay(dayNumber, now, useSettings());
  const openEditor = () => navigation.navigate(ROUTES.reminderEditor, { draftFields: { startAt } });
  const holidays = describeHolidays(dayNumber, t);

  return (
    <Screen
      sheet={
        isAdding && <QuickSheet initialStartAt={startAt} onClosed={() => setIsAdding(false)} />
      }
    >
      <ScreenHeader title={t('calendar.title')}>
        <Chip text={t('dates.today')} onPress={() => setDayNumber(todayNumber)} />
      </ScreenHeader>
      <ScreenList
        hasAddButton
        data={agenda}
        keyExtractor={({ reminder, occurrence }) => `${reminder.id}:${occurrence}`}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === agenda.length - 1}>
            <AgendaRow {...item} />
          </RowGroupCell>
        )}
        ListHeaderComponent={
          <>
            <MonthPanel
              selectedDayNumber={dayNumber}
              todayNumber={todayNumber}
              onSelectDay={setDayNumber}
            />
            <DashedLine className="pt-3" />
            <SectionTitle>{formatDay(dayNumber, t, 'weekdayDayMonth')}</SectionTitle>
            {holidays && (
              <IconLabel icon={Sun} variant="label" color="primary" className="px-1 pb-2">
                {holidays}
              </IconLabel>
            )}
          </>
        }
        ListEmptyComponent={
          <Card variant="muted" className="flex-row items-center gap-3 px-4 py-2">
            <Typography variant="label" color="foreground-muted" className="flex-1">
              {t(dayNumber < todayNumber ? 'calendar.pastDay' : 'calendar.emptyDay')}
            </Typography>
            <Mascot pose="asleep" size="small" />
          </Card>
        }
      />
      <AddButton
        label={t('calendar.add')}
        longPressLabel={t('reminders.editor.addTitle')}
        // Only a repeat, such as a birthday, can start on a past day.
        onPress={dayNumber < todayNumber ? openEditor : () => setIsAdding(true)}
        onLongPress={openEditor}
      />
    </Screen>
  );
}
