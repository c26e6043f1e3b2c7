import sharp from 'sharp';

import { MAP_COLORS } from './mapColors';
import type { MapFrame } from './mapFrame';
import type { RangeLabel } from './rangeSchema';

const TOWN_DOT_RADIUS_PX = 6;
const TOWN_TEXT_OFFSET_PX = 30;

// The app's own font files, so that the output does not depend on the installed fonts.
const UPRIGHT_FONT = {
  font: 'Inter Medium 30',
  fontfile: require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
};
const ITALIC_FONT = {
  font: 'Inter Italic 30',
  fontfile:
    require.resolve('@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf'),
};

const STYLE_BY_KIND = {
  land: { face: UPRIGHT_FONT, color: MAP_COLORS.landLabel, offsetY: 0 },
  water: { face: ITALIC_FONT, color: MAP_COLORS.waterLabel, offsetY: 0 },
  'town-above': { face: UPRIGHT_FONT, color: MAP_COLORS.townLabel, offsetY: -TOWN_TEXT_OFFSET_PX },
  'town-below': { face: UPRIGHT_FONT, color: MAP_COLORS.townLabel, offsetY: TOWN_TEXT_OFFSET_PX },
};

export async function renderLabel(label: RangeLabel, frame: MapFrame): Promise<string> {
  const { face, color, offsetY } = STYLE_BY_KIND[label.kind];
  const markup = `<span foreground="${color}">${label.text.replaceAll('&', '&amp;')}</span>`;
  const { data, info } = await sharp({
    text: { ...face, text: markup, align: 'center', rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });

  const [x, y] = frame.projection(label.position) ?? [NaN, NaN];
  const left = Math.round(x - info.width / 2);
  const top = Math.round(y + offsetY - info.height / 2);
  const isInsideImage =
    left >= 0 && top >= 0 && left + info.width <= frame.width && top + info.height <= frame.height;
  if (!isInsideImage) {
    throw new Error(`labels: "${label.text}" at [${label.position}] extends outside the view`);
  }

  const dot = label.kind.startsWith('town')
    ? `<circle cx="${x}" cy="${y}" r="${TOWN_DOT_RADIUS_PX}" fill="${color}" stroke="${MAP_COLORS.sea}" stroke-width="2"/>`
    : '';
  return `${dot}<image x="${left}" y="${top}" width="${info.width}" height="${info.height}" href="data:image/png;base64,${data.toString('base64')}"/>`;
}
