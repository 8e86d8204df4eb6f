function downloadFile({ fileName, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function HandOffSection({ services: { linking, sharing } }) {
  const texts = [
    ...linking.openedUrls,
    ...linking.openedSettingsPages.map((page) => `System settings: ${page}`),
    ...sharing.sharedTexts,
  ];
  return (
    <section aria-label="Hand-offs">
      <h2>Dialer, mail and share hand-offs</h2>
      <ul>
        {texts.map((text, index) => (
          <li key={index} dir="auto">
            {text}
          </li>
        ))}
        {sharing.sharedFiles.map((file, index) => (
          <li key={index}>
            <button onClick={() => downloadFile(file)}>Download {file.fileName}</button>
          </li>
        ))}
      </ul>
    </section>
  );
}
