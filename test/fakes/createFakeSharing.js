/** A cancelled share is not recorded. */
export function createFakeSharing() {
  const sharedTexts = [];
  const sharedFiles = [];
  let shouldCancel = false;

  async function recordShare(sharedItems, item) {
    if (!shouldCancel) sharedItems.push(item);
    return !shouldCancel;
  }

  return {
    shareText: (text) => recordShare(sharedTexts, text),
    shareFile: (file) => recordShare(sharedFiles, file),

    sharedTexts,
    sharedFiles,
    setShouldCancel(nextShouldCancel) {
      shouldCancel = nextShouldCancel;
    },
  };
}
