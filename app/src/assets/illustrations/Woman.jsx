import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../constants/theme';

const BACK_HAIR_PATHS = {
  long: 'M-33 0c0-26 14-38 33-38s33 12 33 38c0 16 5 28 5 42c0 9-8 14-16 14h-44c-8 0-16-5-16-14c0-14 5-26 5-42z',
  bob: 'M-34 0c0-26 15-38 34-38s34 12 34 38v20c0 9-6 14-14 14h-40c-8 0-14-5-14-14z',
  bun: 'M-30 0a30 36 0 0 1 60 0zM0-60a15 15 0 1 0 0 30a15 15 0 0 0 0-30z',
  curls:
    'M-20 30a15 15 0 0 1-19-19a16 16 0 0 1 0-28a17 17 0 0 1 22-22a20 20 0 0 1 34 0a17 17 0 0 1 22 22a16 16 0 0 1 0 28a15 15 0 0 1-19 19z',
};

const FRINGE_PATHS = {
  long: 'M-28 2c-2-24 12-35 28-35s30 11 28 35C18-3 8-11 3-21C-3-10-16-2-28 2z',
  bob: 'M-28-6c0-18 12-27 28-27s28 9 28 27c-18-6-38-6-56 0z',
  bun: 'M-28 0c-1-22 12-33 28-33s29 11 28 33C14-4-4-11-11-20C-15-11-21-4-28 0z',
  curls:
    'M-28-2c-1-20 12-31 28-31s29 11 28 31a12 12 0 0 1-10-13a13 13 0 0 1-18-4a13 13 0 0 1-18 4a12 12 0 0 1-10 13z',
};

const Line = ({ d, color, width }) => (
  <Path
    d={d}
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    fill="none"
  />
);

const WavingArm = ({ skin, top }) => (
  <G>
    <Line d="M62 66L68 24" color={skin} width={13} />
    <Circle cx={69} cy={16} r={10} fill={skin} />
    <Line
      d="M63 11L61-3M68 9L68-6M73 10L75-4M77 14L81 4M63 20L54 12"
      color={skin}
      width={5}
    />
    <Line d="M32 60L59 78L63 56" color={top} width={21} />
  </G>
);

/** A half-length figure whose face is centred on the origin of `transform`. */
export const Woman = ({ transform, skin, hair, hairStyle, top, isWaving }) => (
  <G transform={transform}>
    <Path d={BACK_HAIR_PATHS[hairStyle]} fill={hair} />
    {isWaving && <WavingArm skin={skin} top={top} />}
    <Path
      d="M-12 41h24c22 2 33 14 35 36l6 143h-106l6-143c2-22 13-34 35-36z"
      fill={top}
    />
    <Rect x={-10} y={18} width={20} height={35} rx={10} fill={skin} />
    <Ellipse rx={26} ry={30} fill={skin} />
    <Path d={FRINGE_PATHS[hairStyle]} fill={hair} />
    <Circle cx={-10} cy={3} r={2.4} fill={palette.ink} />
    <Circle cx={10} cy={3} r={2.4} fill={palette.ink} />
    <Circle cx={-16} cy={12} r={4.5} fill={palette.accent} opacity={0.25} />
    <Circle cx={16} cy={12} r={4.5} fill={palette.accent} opacity={0.25} />
    <Path d="M-8 14h16a8 7.5 0 0 1-16 0z" fill={palette.page} />
    <Circle cx={-26} cy={14} r={3} fill={palette.premium} />
    <Circle cx={26} cy={14} r={3} fill={palette.premium} />
  </G>
);
