// Generated from content/ranges by `npm run build:content`. Do not edit.
import type { RangeMap } from '@/types/images';

export const rangeMapsById: Record<string, RangeMap> = {
  'amazon-river-dolphin': {
    image: require('../../../assets/ranges/amazon-river-dolphin.webp'),
    aspectRatio: 960 / 738,
    isFormerRange: false,
  },
  'antarctic-minke-whale': {
    image: require('../../../assets/ranges/antarctic-minke-whale.webp'),
    aspectRatio: 960 / 914,
    isFormerRange: false,
  },
  'baiji': {
    image: require('../../../assets/ranges/baiji.webp'),
    aspectRatio: 960 / 600,
    isFormerRange: true,
  },
  'bairds-beaked-whale': {
    image: require('../../../assets/ranges/bairds-beaked-whale.webp'),
    aspectRatio: 960 / 565,
    isFormerRange: false,
  },
  'beluga': {
    image: require('../../../assets/ranges/beluga.webp'),
    aspectRatio: 960 / 835,
    isFormerRange: false,
  },
  'blainvilles-beaked-whale': {
    image: require('../../../assets/ranges/blainvilles-beaked-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'blue-whale': {
    image: require('../../../assets/ranges/blue-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'bowhead-whale': {
    image: require('../../../assets/ranges/bowhead-whale.webp'),
    aspectRatio: 960 / 800,
    isFormerRange: false,
  },
  'brydes-whale': {
    image: require('../../../assets/ranges/brydes-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'commersons-dolphin': {
    image: require('../../../assets/ranges/commersons-dolphin.webp'),
    aspectRatio: 960 / 600,
    isFormerRange: false,
  },
  'common-bottlenose-dolphin': {
    image: require('../../../assets/ranges/common-bottlenose-dolphin.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'common-dolphin': {
    image: require('../../../assets/ranges/common-dolphin.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'common-minke-whale': {
    image: require('../../../assets/ranges/common-minke-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'cuviers-beaked-whale': {
    image: require('../../../assets/ranges/cuviers-beaked-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'dalls-porpoise': {
    image: require('../../../assets/ranges/dalls-porpoise.webp'),
    aspectRatio: 960 / 565,
    isFormerRange: false,
  },
  'dusky-dolphin': {
    image: require('../../../assets/ranges/dusky-dolphin.webp'),
    aspectRatio: 960 / 914,
    isFormerRange: false,
  },
  'false-killer-whale': {
    image: require('../../../assets/ranges/false-killer-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'fin-whale': {
    image: require('../../../assets/ranges/fin-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'franciscana': {
    image: require('../../../assets/ranges/franciscana.webp'),
    aspectRatio: 960 / 768,
    isFormerRange: false,
  },
  'ganges-river-dolphin': {
    image: require('../../../assets/ranges/ganges-river-dolphin.webp'),
    aspectRatio: 960 / 619,
    isFormerRange: false,
  },
  'grey-whale': {
    image: require('../../../assets/ranges/grey-whale.webp'),
    aspectRatio: 960 / 565,
    isFormerRange: false,
  },
  'harbour-porpoise': {
    image: require('../../../assets/ranges/harbour-porpoise.webp'),
    aspectRatio: 960 / 835,
    isFormerRange: false,
  },
  'hectors-dolphin': {
    image: require('../../../assets/ranges/hectors-dolphin.webp'),
    aspectRatio: 960 / 738,
    isFormerRange: false,
  },
  'humpback-whale': {
    image: require('../../../assets/ranges/humpback-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'indo-pacific-humpback-dolphin': {
    image: require('../../../assets/ranges/indo-pacific-humpback-dolphin.webp'),
    aspectRatio: 960 / 686,
    isFormerRange: false,
  },
  'irrawaddy-dolphin': {
    image: require('../../../assets/ranges/irrawaddy-dolphin.webp'),
    aspectRatio: 960 / 738,
    isFormerRange: false,
  },
  'long-finned-pilot-whale': {
    image: require('../../../assets/ranges/long-finned-pilot-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'longmans-beaked-whale': {
    image: require('../../../assets/ranges/longmans-beaked-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'melon-headed-whale': {
    image: require('../../../assets/ranges/melon-headed-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'narrow-ridged-finless-porpoise': {
    image: require('../../../assets/ranges/narrow-ridged-finless-porpoise.webp'),
    aspectRatio: 960 / 662,
    isFormerRange: false,
  },
  'narwhal': {
    image: require('../../../assets/ranges/narwhal.webp'),
    aspectRatio: 960 / 738,
    isFormerRange: false,
  },
  'north-atlantic-right-whale': {
    image: require('../../../assets/ranges/north-atlantic-right-whale.webp'),
    aspectRatio: 960 / 711,
    isFormerRange: false,
  },
  'north-pacific-right-whale': {
    image: require('../../../assets/ranges/north-pacific-right-whale.webp'),
    aspectRatio: 960 / 565,
    isFormerRange: false,
  },
  'northern-bottlenose-whale': {
    image: require('../../../assets/ranges/northern-bottlenose-whale.webp'),
    aspectRatio: 960 / 738,
    isFormerRange: false,
  },
  'omuras-whale': {
    image: require('../../../assets/ranges/omuras-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'orca': {
    image: require('../../../assets/ranges/orca.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'pacific-white-sided-dolphin': {
    image: require('../../../assets/ranges/pacific-white-sided-dolphin.webp'),
    aspectRatio: 960 / 565,
    isFormerRange: false,
  },
  'pygmy-right-whale': {
    image: require('../../../assets/ranges/pygmy-right-whale.webp'),
    aspectRatio: 960 / 914,
    isFormerRange: false,
  },
  'rissos-dolphin': {
    image: require('../../../assets/ranges/rissos-dolphin.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'sei-whale': {
    image: require('../../../assets/ranges/sei-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'short-finned-pilot-whale': {
    image: require('../../../assets/ranges/short-finned-pilot-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'southern-right-whale': {
    image: require('../../../assets/ranges/southern-right-whale.webp'),
    aspectRatio: 960 / 914,
    isFormerRange: false,
  },
  'sowerbys-beaked-whale': {
    image: require('../../../assets/ranges/sowerbys-beaked-whale.webp'),
    aspectRatio: 960 / 686,
    isFormerRange: false,
  },
  'sperm-whale': {
    image: require('../../../assets/ranges/sperm-whale.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'spinner-dolphin': {
    image: require('../../../assets/ranges/spinner-dolphin.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'striped-dolphin': {
    image: require('../../../assets/ranges/striped-dolphin.webp'),
    aspectRatio: 960 / 500,
    isFormerRange: false,
  },
  'vaquita': {
    image: require('../../../assets/ranges/vaquita.webp'),
    aspectRatio: 960 / 662,
    isFormerRange: false,
  },
  'white-beaked-dolphin': {
    image: require('../../../assets/ranges/white-beaked-dolphin.webp'),
    aspectRatio: 960 / 662,
    isFormerRange: false,
  },
};
