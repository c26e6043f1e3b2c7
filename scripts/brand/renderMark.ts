import {
  CONSTELLATION_LINES,
  FIELD_STARS,
  MARK_COLOURS,
  MARK_SIZE,
  SILHOUETTE,
  THROAT_PLEATS,
  type Star,
} from '../../content/brand/mark';

const { accent, starCore } = MARK_COLOURS;
const STARS = [...new Set(CONSTELLATION_LINES.flat())];

function renderLines(): string {
  return CONSTELLATION_LINES.map((line) => {
    const points = line.map(({ x, y }) => `${x},${y}`).join(' ');
    return `<polyline points="${points}" fill="none" stroke="${starCore}" stroke-width="3.5" stroke-opacity="0.85"/>`;
  }).join('');
}

function renderDisc({ x, y }: Star, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function renderSpikes({ x, y }: Star, length: number, fill: string): string {
  const waist = length / 20;
  const path = `M0 ${-length}Q${waist} ${-waist} ${length} 0Q${waist} ${waist} 0 ${length}Q${-waist} ${waist} ${-length} 0Q${-waist} ${-waist} 0 ${-length}Z`;
  return `<path transform="translate(${x} ${y})" d="${path}" fill="${fill}"/>`;
}

function renderStar(star: Star): string {
  const glow = renderDisc(star, star.radius * 4, 'url(#glow)');
  const core = star.hasSpikes
    ? renderSpikes(star, star.radius * 3.4, starCore)
    : renderDisc(star, star.radius, starCore);
  return glow + core;
}

function renderSpikedStars(stars: Star[], fill: string): string {
  return stars
    .filter((star) => star.hasSpikes)
    .map((star) => renderSpikes(star, star.radius * 5, fill))
    .join('');
}

/** Returns the full-colour mark as SVG elements. */
export function renderColourMark(): string {
  return `
    <radialGradient id="glow">
      <stop offset="0.2" stop-color="${accent}" stop-opacity="0.9"/>
      <stop offset="0.5" stop-color="${accent}" stop-opacity="0.28"/>
      <stop offset="1" stop-color="${accent}" stop-opacity="0"/>
    </radialGradient>
    <linearGradient id="figure" x2="0" y2="1">
      <stop stop-color="${accent}" stop-opacity="0.75"/>
      <stop offset="1" stop-color="${accent}" stop-opacity="0.14"/>
    </linearGradient>
    <path d="${SILHOUETTE}" fill="url(#figure)" stroke="${accent}" stroke-width="7" stroke-linejoin="round"/>
    <path d="${THROAT_PLEATS}" fill="none" stroke="${accent}" stroke-width="4" stroke-opacity="0.6" stroke-linecap="round"/>
    ${renderLines()}
    ${[...FIELD_STARS, ...STARS].map(renderStar).join('')}`;
}

/** Returns the mark in white alone, for icons that Android tints through their alpha channel. */
export function renderMonochromeMark(): string {
  const cutouts = renderSpikedStars(STARS, 'black');
  const fieldStars = renderSpikedStars(FIELD_STARS, starCore);
  return `
    <mask id="cutouts">
      <rect width="${MARK_SIZE}" height="${MARK_SIZE}" fill="white"/>
      ${cutouts}
    </mask>
    <path d="${SILHOUETTE}" fill="${starCore}" mask="url(#cutouts)"/>
    ${fieldStars}`;
}
