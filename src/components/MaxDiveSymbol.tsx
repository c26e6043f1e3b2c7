import Svg, { Path } from 'react-native-svg';

/** An arrow down to a line: the symbol of a record dive on the map and in the feed. */
export function MaxDiveSymbol({ colorHex }: { colorHex: string }) {
  return (
    <Svg width={16} height={16}>
      <Path
        d="M8 1v10M4 7l4 4 4-4M2 14.5h12"
        fill="none"
        stroke={colorHex}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
