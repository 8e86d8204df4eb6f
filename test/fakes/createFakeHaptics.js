export function createFakeHaptics() {
  let feedbackCount = 0;
  return {
    async playSelectionFeedback() {
      feedbackCount += 1;
    },

    getFeedbackCount: () => feedbackCount,
  };
}
