const NOTIFICATION_PERMISSIONS = {
  granted: { isGranted: true, canAskAgain: true },
  undetermined: { isGranted: false, canAskAgain: true },
  denied: { isGranted: false, canAskAgain: false },
};

export function PermissionSection({ services: { notifications, contacts, linking, appState } }) {
  const controls = [
    {
      label: 'Notifications',
      options: Object.keys(NOTIFICATION_PERMISSIONS),
      applyOption: (status) => notifications.setPermission(NOTIFICATION_PERMISSIONS[status]),
    },
    {
      label: 'Contacts',
      options: ['undetermined', 'granted', 'limited', 'denied'],
      applyOption: (status) => contacts.setPermission({ status, canAskAgain: status !== 'denied' }),
    },
    {
      label: 'Dialer and mail',
      options: ['installed', 'missing'],
      applyOption: (option) => linking.setCanOpenUrls(option === 'installed'),
    },
  ];

  return (
    // On a phone these change in the system settings, so the app then returns to the foreground.
    <section onChange={appState.enterForeground}>
      <h2>Permissions</h2>
      {controls.map(({ label, options, applyOption }) => (
        <label key={label}>
          {label}
          <select onChange={({ target }) => applyOption(target.value)}>
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
