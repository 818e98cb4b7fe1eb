import {
  createGridColumnsPath,
  createRoadPath,
  createStarsPath,
  createSunPath,
  getGridRowOffset,
  GRID_ROW_COUNT,
  SUN_ELEVATION,
} from '@/components/arcade/sceneGeometry';
import { getSpriteShape } from '@/components/arcade/spriteShapes';
import { createSpritePalette } from '@/lib/theme/spriteColors';
import { defaultTheme } from '@/lib/theme/themes';

export const IMAGE_SIZE = 1024;

const { colors, scene } = defaultTheme;
const FRAME = { width: 256, height: 256, horizonY: 170 };
const CENTER = FRAME.width / 2;
const SUN_RADIUS = 96;
const VEHICLE_CELL_SIZE = 5;
const VEHICLE_TOP = 140;

function drawSky(): string {
  return `
    <rect width="${FRAME.width}" height="${FRAME.horizonY}" fill="url(#sky)"/>
    <path d="${createStarsPath(FRAME, 1)}" fill="${colors.text}" opacity="0.7"/>`;
}

function drawSun(): string {
  const top = FRAME.horizonY - SUN_RADIUS * (1 + SUN_ELEVATION);
  return `
    <g clip-path="url(#aboveHorizon)">
      <path transform="translate(${CENTER - SUN_RADIUS} ${top})" d="${createSunPath(SUN_RADIUS)}" fill="url(#sun)"/>
    </g>`;
}

function drawGround(): string {
  const groundHeight = FRAME.height - FRAME.horizonY;
  const rows = Array.from(
    { length: GRID_ROW_COUNT },
    (_, index) => `M0 ${FRAME.horizonY + getGridRowOffset(index, groundHeight)}H${FRAME.width}`,
  );
  return `
    <rect y="${FRAME.horizonY}" width="${FRAME.width}" height="${groundHeight}" fill="${colors.background}"/>
    <path d="${createGridColumnsPath(FRAME)}${rows.join('')}" stroke="${colors.primary}" opacity="0.6"/>
    <path d="${createRoadPath(FRAME)}" fill="${colors.background}" stroke="${colors.primary}" stroke-width="2"/>
    <path d="M0 ${FRAME.horizonY}H${FRAME.width}" stroke="${colors.primary}" stroke-width="2"/>`;
}

function drawVehicle(): string {
  const { columnCount, layers } = getSpriteShape('vehicleRear');
  const palette = createSpritePalette(colors.secondary);
  const left = CENTER - (columnCount * VEHICLE_CELL_SIZE) / 2;
  const paths = layers.map(
    ({ character, path }) => `<path d="${path}" fill="${palette[character]}"/>`,
  );
  return `
    <g transform="translate(${left} ${VEHICLE_TOP}) scale(${VEHICLE_CELL_SIZE})" shape-rendering="crispEdges">
      ${paths.join('')}
    </g>`;
}

function createSvg(content: string): string {
  return `
    <svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="0 0 ${FRAME.width} ${FRAME.height}">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="${scene.skyTop}"/>
        <stop offset="0.5" stop-color="${scene.skyMiddle}"/>
        <stop offset="1" stop-color="${scene.skyBottom}"/>
      </linearGradient>
      <linearGradient id="sun" x2="0" y2="1">
        <stop stop-color="${scene.sunTop}"/>
        <stop offset="0.78" stop-color="${scene.sunBottom}"/>
      </linearGradient>
      <clipPath id="aboveHorizon"><rect width="${FRAME.width}" height="${FRAME.horizonY}"/></clipPath>
      ${content}
    </svg>`;
}

/** Returns the opaque, full-bleed app icon. */
export function createIconSvg(): string {
  return createSvg(drawSky() + drawSun() + drawGround() + drawVehicle());
}

/** Returns the vehicle and sun on a transparent background, scaled about the centre by `scale`. */
export function createEmblemSvg(scale: number): string {
  const offset = CENTER * (1 - scale);
  return createSvg(
    `<g transform="translate(${offset} ${offset}) scale(${scale})">${drawSun()}${drawVehicle()}</g>`,
  );
}
