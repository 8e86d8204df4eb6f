import { readFileSync } from 'node:fs';
import { LAUNCHER_MASCOT, LAUNCHER_SILHOUETTE, STATUS_BAR_SILHOUETTE } from './iconMascots.mjs';

const ASSET_DIRECTORY = new URL('../../src/shared/assets/', import.meta.url);
const CANVAS_SIZE = 1024;
const CANVAS_CENTER = CANVAS_SIZE / 2;
const RINGING_ROTATION = -8;

// Android's safe zone is a circle of 66 dp on a 108 dp layer: a radius of 313 on this canvas.
const ADAPTIVE_LAYOUT = { centerY: 504, scale: 3.15, rotation: RINGING_ROTATION };

function readDataUrl(assetPath, mediaType) {
  return `data:${mediaType};base64,${readFileSync(new URL(assetPath, ASSET_DIRECTORY), 'base64')}`;
}

/** The viewport ends at y = 180, which crops the ground shadow. */
function drawMascot(pose) {
  const href = readDataUrl(`mascot/${pose}.svg`, 'image/svg+xml');
  return `<svg width="200" height="180"><image href="${href}" width="200" height="200"/></svg>`;
}

/** Moves the centre of the mascot's bounds, (100, 97), to (`CANVAS_CENTER`, `centerY`). */
function positionMascot(markup, { centerY, scale, rotation = 0 }) {
  const transform = `translate(${CANVAS_CENTER} ${centerY}) rotate(${rotation}) scale(${scale})`;
  return `<g transform="${transform} translate(-100 -97)">${markup}</g>`;
}

function drawStoreIcon() {
  const layout = { centerY: 504, scale: 4.9, rotation: RINGING_ROTATION };
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#FFF9F4"/>
      <stop offset="1" stop-color="#FFE3D3"/>
    </linearGradient>
    <filter id="shadow" y="-20%" height="150%" color-interpolation-filters="sRGB">
      <feDropShadow dy="18" stdDeviation="20" flood-color="#C22340" flood-opacity="0.22"/>
    </filter>
    <rect width="100%" height="100%" fill="url(#background)"/>
    <g filter="url(#shadow)">${positionMascot(LAUNCHER_MASCOT, layout)}</g>`;
}

/** Android 12 masks the 200 dp image with a 192 dp circle: a radius of 491 on this canvas. */
function drawSplash(wordmarkColor) {
  const fontUrl = readDataUrl('fonts/Vazirmatn-Bold.ttf', 'font/ttf');
  return `
    <style>@font-face { font-family: Wordmark; src: url(${fontUrl}); }</style>
    ${positionMascot(drawMascot('idle'), { centerY: 360, scale: 3.4 })}
    <text x="${CANVAS_CENTER}" y="850" direction="rtl" text-anchor="middle"
      font-family="Wordmark" font-size="200" fill="${wordmarkColor}">یادانه</text>`;
}

function createImage(fileName, markup, { size = CANVAS_SIZE, isOpaque = false } = {}) {
  const svg = `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" display="block">${markup}</svg>`;
  return { fileName, svg, size, isOpaque };
}

export const IMAGES = [
  createImage('icon.png', drawStoreIcon(), { isOpaque: true }),
  createImage('adaptive-foreground.png', positionMascot(LAUNCHER_MASCOT, ADAPTIVE_LAYOUT)),
  createImage('adaptive-monochrome.png', positionMascot(LAUNCHER_SILHOUETTE, ADAPTIVE_LAYOUT)),
  createImage(
    'notification-icon.png',
    positionMascot(STATUS_BAR_SILHOUETTE, { centerY: CANVAS_CENTER, scale: 5.8 }),
    { size: 96 },
  ),
  createImage('splash-light.png', drawSplash('#262020')),
  createImage('splash-dark.png', drawSplash('#F7F4F1')),
];
