import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const Glyph = ({ size, children }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
    {children}
  </Svg>
);

const Stroke = ({ d, color, width }) => (
  <Path
    d={d}
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    fill="none"
  />
);

export const WaveGlyph = ({ size, color }) => (
  <Glyph size={size}>
    <G transform="rotate(-22 12 13)">
      <Stroke
        d="M8.1 12V5.6M11.4 12V3.9M14.7 12V4.8M17.9 13V7.8M9 18.2L4.2 12.5"
        color={color}
        width={2.6}
      />
      <Path d="M6.8 11.2h12.4v4.2a6.2 6.2 0 0 1-12.4 0z" fill={color} />
    </G>
    <Stroke
      d="M18.3 2.2a6 6 0 0 1 3.4 4.3M1.8 18.2a6 6 0 0 0 3.9 3.6"
      color={color}
      width={1.5}
    />
  </Glyph>
);

export const CardsGlyph = ({ size, color }) => (
  <Glyph size={size}>
    <Rect
      x={3}
      y={5}
      width={11}
      height={15}
      rx={3}
      fill={color}
      opacity={0.4}
      transform="rotate(-14 8 13)"
    />
    <Rect
      x={8}
      y={3}
      width={13}
      height={18}
      rx={3.5}
      fill={color}
      transform="rotate(6 14 12)"
    />
  </Glyph>
);

export const BubbleGlyph = ({ size, color }) => (
  <Glyph size={size}>
    <Path
      fill={color}
      fillRule="evenodd"
      d="M12 2.5a9.5 9.5 0 0 1 0 19H4.5a2 2 0 0 1-2-2V12A9.5 9.5 0 0 1 12 2.5zM8 9a1 1 0 0 0 0 2h8a1 1 0 0 0 0-2zM8 13.5a1 1 0 0 0 0 2h4.5a1 1 0 0 0 0-2z"
    />
  </Glyph>
);

export const CalendarGlyph = ({ size, color }) => (
  <Glyph size={size}>
    <Stroke d="M8 2.8v3M16 2.8v3" color={color} width={2} />
    <Path
      fill={color}
      fillRule="evenodd"
      d="M7 4.5h10a4 4 0 0 1 4 4v9a4 4 0 0 1-4 4H7a4 4 0 0 1-4-4v-9a4 4 0 0 1 4-4zM7 8.5a0.9 0.9 0 0 0 0 1.8h10a0.9 0.9 0 0 0 0-1.8zM15.5 14a2 2 0 1 0 0 4a2 2 0 0 0 0-4z"
    />
  </Glyph>
);

export const PersonGlyph = ({ size, color }) => (
  <Glyph size={size}>
    <Circle cx={12} cy={7} r={4.5} fill={color} />
    <Path
      fill={color}
      d="M12 13.5c4.4 0 8 2.4 8 5.6c0 1.5-1 2.4-2.5 2.4h-11C5 21.5 4 20.6 4 19.1c0-3.2 3.6-5.6 8-5.6z"
    />
  </Glyph>
);
