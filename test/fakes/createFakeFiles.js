/** The picker is cancelled until `setPickedFile`. `byteCount` defaults to the text's UTF-8 size. */
export function createFakeFiles() {
  let pickedFile = null;
  let readCount = 0;
  return {
    async pickFile() {
      if (pickedFile === null) return null;
      const { name, text, byteCount = new TextEncoder().encode(text).length } = pickedFile;
      return {
        name,
        byteCount,
        async readText() {
          readCount += 1;
          return text;
        },
      };
    },

    setPickedFile(file) {
      pickedFile = file;
    },
    getReadCount: () => readCount,
  };
}
