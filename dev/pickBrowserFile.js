export function pickBrowserFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ name: file.name, byteCount: file.size, readText: () => file.text() });
    };
    input.click();
  });
}
