const READABLE_STATUSES = ['granted', 'limited'];

/** As on iOS, the prompt appears once: a denial is final until `setPermission`. */
export function createFakeContacts() {
  let contacts = [];
  let permission = { status: 'undetermined', canAskAgain: true };
  let promptAnswer = 'granted';
  let promptCount = 0;
  let accessPickerSelection = [];

  const hasAccess = () => READABLE_STATUSES.includes(permission.status);

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (!hasAccess() && permission.canAskAgain) {
        promptCount += 1;
        permission = { status: promptAnswer, canAskAgain: promptAnswer !== 'denied' };
      }
      return permission;
    },
    async listContacts() {
      if (!hasAccess()) throw new Error(`Cannot read contacts: status is "${permission.status}"`);
      return [...contacts];
    },
    async presentAccessPicker() {
      const contactIds = new Set(contacts.map(({ id }) => id));
      contacts = [...contacts, ...accessPickerSelection.filter(({ id }) => !contactIds.has(id))];
    },

    setContacts(nextContacts) {
      contacts = nextContacts;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptAnswer(status) {
      promptAnswer = status;
    },
    getPromptCount: () => promptCount,
    setAccessPickerSelection(selection) {
      accessPickerSelection = selection;
    },
  };
}
