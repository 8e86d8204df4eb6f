const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The Park-Miller generator. `seed` is a positive integer. */
export function createRandom(seed) {
  let state = seed;

  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
