// The ringing mascot, redrawn with a larger face and thicker strokes for icon sizes. All variants
// use the 200 × 200 coordinates of the mascot's SVG files.

const BODY_PATH = 'M100 52c40 0 68 27 68 63 0 37-30 62-68 62s-68-25-68-62c0-36 28-63 68-63z';
const SHADE_PATH =
  'M166 99c1 5 2 10 2 16 0 37-30 62-68 62-22 0-41-8-53-22 11 7 24 10 39 10 43 0 76-27 80-66z';
const CROWN_PATH = 'M85 60l-8-33 14 10 9-17 9 17 14-10-8 33z';
const LEAF_PATH = 'M119 55c5-18 20-25 35-23-1 16-16 28-35 23z';
const MOUTH_PATH = 'M88 131q12 2 24 0a12 14 0 0 1-24 0z';
const SOUND_WAVE_PATH = 'M27 85q6-15 19-25M18 70q4-9 12-16M173 85q-6-15-19-25M182 70q-4-9-12-16';

function drawEye(centerX, pupilX) {
  return `
    <ellipse cx="${centerX}" cy="107" rx="14" ry="16.5" fill="white"/>
    <ellipse cx="${pupilX}" cy="107.5" rx="9.5" ry="11.5" fill="#3A1218"/>
    <circle cx="${pupilX + 3}" cy="102.5" r="3.6" fill="white"/>`;
}

/** In `maskMarkup`, white is opaque and black is cut out. */
function drawSilhouette(maskMarkup) {
  return `
    <mask id="silhouette" stroke-linecap="round" stroke-linejoin="round">${maskMarkup}</mask>
    <rect width="200" height="200" fill="white" mask="url(#silhouette)"/>`;
}

export const LAUNCHER_MASCOT = `
  <linearGradient id="body" gradientUnits="userSpaceOnUse" x1="70" y1="20" x2="120" y2="177">
    <stop stop-color="#F0465C"/>
    <stop offset="1" stop-color="#D92A46"/>
  </linearGradient>
  <clipPath id="mouth"><path d="${MOUTH_PATH}"/></clipPath>
  <g stroke-linecap="round" stroke-linejoin="round">
    <path d="${SOUND_WAVE_PATH}" fill="none" stroke="#F2A33A" stroke-width="7"/>
    <path d="${LEAF_PATH}" fill="#1FA79B"/>
    <path d="${CROWN_PATH}" fill="url(#body)" stroke="url(#body)" stroke-width="7"/>
    <path d="${BODY_PATH}" fill="url(#body)"/>
    <path d="${SHADE_PATH}" fill="#C22340"/>
    <path d="M46 96q5-17 21-26" fill="none" stroke="#F9909D" stroke-width="6"/>
    <ellipse cx="58" cy="131" rx="10" ry="6.5" fill="#F47C8C"/>
    <ellipse cx="142" cy="131" rx="10" ry="6.5" fill="#F47C8C"/>
    ${drawEye(77, 78.5)}
    ${drawEye(123, 121.5)}
    <path d="${MOUTH_PATH}" fill="#3A1218" stroke="#3A1218" stroke-width="4"/>
    <ellipse cx="100" cy="145" rx="8.5" ry="6" fill="#F47C8C" clip-path="url(#mouth)"/>
  </g>`;

export const LAUNCHER_SILHOUETTE = drawSilhouette(`
  <path d="${SOUND_WAVE_PATH}" fill="none" stroke="white" stroke-width="7"/>
  <path d="${LEAF_PATH}" fill="white" transform="translate(24 4) scale(0.85)"/>
  <path d="${CROWN_PATH}" fill="white" stroke="white" stroke-width="7"/>
  <path d="${BODY_PATH}" fill="white"/>
  <ellipse cx="77" cy="107" rx="11" ry="13.5"/>
  <ellipse cx="123" cy="107" rx="11" ry="13.5"/>
  <circle cx="80" cy="102" r="4" fill="white"/>
  <circle cx="126" cy="102" r="4" fill="white"/>
  <path d="${MOUTH_PATH}" stroke="black" stroke-width="4"/>`);

// At 24 dp only the outline and the face are legible, so the crown is wider and the rest omitted.
export const STATUS_BAR_SILHOUETTE = drawSilhouette(`
  <path d="M80 60l-12-35 21 14 11-19 11 19 21-14-12 35z"
    fill="white" stroke="white" stroke-width="7"/>
  <path d="${BODY_PATH}" fill="white"/>
  <ellipse cx="75" cy="104" rx="10" ry="13"/>
  <ellipse cx="125" cy="104" rx="10" ry="13"/>
  <path d="M80 135q20 19 40 0" fill="none" stroke="black" stroke-width="11"/>`);
