import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Cake from 'lucide-react-native/icons/cake';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Upload from 'lucide-react-native/icons/upload';
import Zap from 'lucide-react-native/icons/zap';

// Each topic lists its sections in order, as a `help.sections` key and an icon.
export const HELP_TOPICS = {
  modes: {
    icon: Zap,
    pose: 'happy',
    sections: { quickMode: Zap, typing: Sparkles, advancedMode: SlidersHorizontal },
  },
  repeats: {
    icon: Repeat,
    pose: 'ringing',
    sections: {
      hourly: Clock,
      daily: Sun,
      weekly: Repeat,
      weekdays: CalendarDays,
      monthly: CalendarClock,
      lastDay: Flag,
      nthWeekday: Hash,
      yearly: Cake,
    },
  },
  contacts: {
    icon: AtSign,
    pose: 'idle',
    sections: { tagging: AtSign, calling: Phone, sharing: Share2 },
  },
  missedAlerts: {
    icon: BellOff,
    pose: 'worried',
    hasSettingsLink: true,
    sections: {
      permission: BellRing,
      silentMode: BellOff,
      samsung: BatteryMedium,
      xiaomi: BatteryMedium,
      reopening: Smartphone,
    },
  },
  endsAndAdvanceAlerts: {
    icon: Flag,
    pose: 'idle',
    sections: { endDate: Flag, occurrenceLimit: Hash, advanceAlerts: BellRing },
  },
  shortMonths: {
    icon: CalendarClock,
    pose: 'happy',
    sections: { missingDay: CalendarClock, leapDay: Cake },
  },
  snoozeAndPause: {
    icon: AlarmClock,
    pose: 'asleep',
    sections: {
      snooze: AlarmClock,
      overdue: CircleAlert,
      skip: SkipBack,
      pause: Pause,
      swipe: Pencil,
    },
  },
  calendarAndSearch: {
    icon: CalendarDays,
    pose: 'idle',
    sections: { monthView: CalendarDays, holidays: Sun, search: Search },
  },
  backup: {
    icon: Upload,
    pose: 'happy',
    sections: { backup: Upload, restore: Download, refusedFile: CircleAlert },
  },
  privacy: {
    icon: ShieldCheck,
    pose: 'happy',
    sections: { localData: Smartphone, deviceBackup: Cloud, crashReports: ShieldCheck },
  },
};
