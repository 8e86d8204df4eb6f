export const ROUTES = {
  reminderList: 'ReminderList',
  reminderDetail: 'ReminderDetail',
  reminderEditor: 'ReminderEditor',
  editorForm: 'EditorForm',
  editorMelody: 'EditorMelody',
  editorContacts: 'EditorContacts',
  calendar: 'Calendar',
  settings: 'Settings',
  defaultMelody: 'DefaultMelody',
  help: 'Help',
  helpTopic: 'HelpTopic',
};

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 would take a swipe anywhere on the screen, such as the calendar's, for Back.
  fullScreenGestureEnabled: false,
};
