const TREMOLO_INTERVAL_SECONDS = 0.075;
const VELOCITIES = { downbeat: 1, long: 0.9, short: 0.74, rightHand: 0.7, leftHand: 0.58 };

function getVelocity({ isDownbeat, stepCount }, strikeIndex) {
  if (strikeIndex > 0) return strikeIndex % 2 === 0 ? VELOCITIES.rightHand : VELOCITIES.leftHand;
  if (isDownbeat) return VELOCITIES.downbeat;
  return stepCount > 1 ? VELOCITIES.long : VELOCITIES.short;
}

/** Returns one `{ frequency, startSeconds, velocity }` for `note`, or several for a tremolo. */
export function createStrikes(note, stepSeconds) {
  const noteSeconds = note.stepCount * stepSeconds;
  const strikeCount = note.isTremolo ? Math.round(noteSeconds / TREMOLO_INTERVAL_SECONDS) : 1;
  return Array.from({ length: strikeCount }, (_, strikeIndex) => ({
    frequency: note.frequency,
    startSeconds: note.startStep * stepSeconds + (noteSeconds * strikeIndex) / strikeCount,
    velocity: getVelocity(note, strikeIndex),
  }));
}
