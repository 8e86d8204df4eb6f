// Single-colour variants of the mascot, in the 200 × 200 coordinates of its SVG files.
// In a mask, white is opaque and black is cut out.

const BODY = `
  <path d="M100 52c40 0 68 27 68 63 0 37-30 62-68 62s-68-25-68-62c0-36 28-63 68-63z" fill="white"/>`;

function drawSilhouette(maskMarkup) {
  return `
    <mask id="silhouette" stroke-linecap="round" stroke-linejoin="round">${maskMarkup}</mask>
    <rect width="200" height="200" fill="white" mask="url(#silhouette)"/>`;
}

/** The ringing pose. The leaf is offset so that it stays distinct from the body. */
export const LAUNCHER_SILHOUETTE = drawSilhouette(`
  ${BODY}
  <path d="M85 60l-8-33 14 10 9-17 9 17 14-10-8 33z" fill="white" stroke="white" stroke-width="7"/>
  <path d="M126 50c4-15 17-20 30-18-1 14-13 23-30 18z" fill="white"/>
  <path d="M27 76q5-15 17-24M13 68q7-19 21-30M173 76q-5-15-17-24M187 68q-7-19-21-30"
    fill="none" stroke="white" stroke-width="6"/>
  <ellipse cx="78" cy="108" rx="10" ry="13"/>
  <ellipse cx="122" cy="108" rx="10" ry="13"/>
  <circle cx="81" cy="103" r="3.5" fill="white"/>
  <circle cx="125" cy="103" r="3.5" fill="white"/>
  <path d="M88 131h24a12 13 0 0 1-24 0z" stroke="black" stroke-width="3"/>`);

/** A wider crown and a bolder face, with no detail thinner than 1.5 dp at a size of 24 dp. */
export const STATUS_BAR_SILHOUETTE = drawSilhouette(`
  ${BODY}
  <path d="M82 60l-12-35 19 13 11-18 11 18 19-13-12 35z" fill="white" stroke="white" stroke-width="7"/>
  <ellipse cx="75" cy="104" rx="10" ry="13"/>
  <ellipse cx="125" cy="104" rx="10" ry="13"/>
  <path d="M80 135q20 19 40 0" fill="none" stroke="black" stroke-width="11"/>`);
