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
