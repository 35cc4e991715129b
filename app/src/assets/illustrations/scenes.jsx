import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../constants/theme';
import { Woman } from './Woman';

const SKIN = {
  light: '#F6CDB2',
  olive: '#DDA67E',
  brown: '#B97A52',
  dark: '#8A5436',
};
const HAIR = {
  black: '#2A1E26',
  brown: '#5C3526',
  copper: '#B9532B',
  blonde: '#DDA548',
};
const TINTS = {
  teal: '#2C8C88',
  sun: '#FFC95C',
  cream: '#FFEBD2',
  violet: '#DED5FA',
};

const Scene = ({ background, children }) => (
  <Svg
    aria-hidden
    width="100%"
    height="100%"
    viewBox="0 0 280 300"
    preserveAspectRatio="xMidYMid slice"
  >
    <Rect width={280} height={300} fill={background} />
    {children}
  </Svg>
);

const Sparkle = ({ x, y, color }) => (
  <Path
    d={`M${x} ${y - 10}q2 8 10 10q-8 2-10 10q-2-8-10-10q8-2 10-10z`}
    fill={color}
  />
);

const Cup = ({ transform }) => (
  <G transform={transform}>
    <Circle
      cx={16}
      cy={-14}
      r={6}
      stroke={palette.page}
      strokeWidth={3.5}
      fill="none"
    />
    <Path d="M-15-24h30v10a15 14 0 0 1-30 0z" fill={palette.page} />
    <Rect x={-19} y={-3} width={38} height={4} rx={2} fill={palette.page} />
  </G>
);

export const WomenOnlyScene = () => (
  <Scene background={palette.blushEdge}>
    <Circle cx={140} cy={200} r={128} fill={palette.blush} />
    <Path
      d="M140 34l24 9v17c0 15-10 25-24 31c-14-6-24-16-24-31V43z"
      fill={palette.accent}
    />
    <Path
      d="M130 61l7 8l14-15"
      stroke={palette.page}
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
    <Sparkle x={62} y={58} color={palette.page} />
    <Sparkle x={220} y={48} color={palette.page} />
    <Woman
      transform="translate(70 150) rotate(5) scale(0.92)"
      skin={SKIN.light}
      hair={HAIR.copper}
      hairStyle="long"
      top={TINTS.teal}
    />
    <Woman
      transform="translate(210 150) rotate(-5) scale(0.92)"
      skin={SKIN.olive}
      hair={HAIR.brown}
      hairStyle="bun"
      top={palette.plum}
    />
    <Woman
      transform="translate(140 182)"
      skin={SKIN.dark}
      hair={HAIR.black}
      hairStyle="curls"
      top={TINTS.sun}
    />
  </Scene>
);

export const FriendshipScene = () => (
  <Scene background={TINTS.violet}>
    <Circle cx={140} cy={190} r={122} fill={palette.lilac} />
    <Path
      d="M140 132v-18M124 136l-8-13M156 136l8-13"
      stroke={palette.premium}
      strokeWidth={5}
      strokeLinecap="round"
    />
    <Sparkle x={140} y={44} color={palette.page} />
    <Sparkle x={52} y={70} color={palette.page} />
    <Sparkle x={226} y={62} color={palette.page} />
    <Woman
      isWaving
      transform="translate(68 156) scale(0.95)"
      skin={SKIN.brown}
      hair={HAIR.black}
      hairStyle="long"
      top={palette.accent}
    />
    <Woman
      isWaving
      transform="translate(212 156) scale(-0.95 0.95)"
      skin={SKIN.light}
      hair={HAIR.blonde}
      hairStyle="bob"
      top={TINTS.teal}
    />
  </Scene>
);

const AWNING_STRIPE_OFFSETS = [0, 40, 80, 120, 160, 200, 240];

export const CafeScene = () => (
  <Scene background={TINTS.cream}>
    {AWNING_STRIPE_OFFSETS.map((x, index) => (
      <Path
        key={x}
        d={`M${x} 0h40v44a20 18 0 0 1-40 0z`}
        fill={index % 2 ? palette.page : palette.accent}
      />
    ))}
    <Sparkle x={140} y={102} color={TINTS.sun} />
    <Woman
      transform="translate(82 142) rotate(5) scale(0.95)"
      skin={SKIN.olive}
      hair={HAIR.black}
      hairStyle="bob"
      top={palette.plum}
    />
    <Woman
      transform="translate(198 142) rotate(-5) scale(0.95)"
      skin={SKIN.brown}
      hair={HAIR.brown}
      hairStyle="curls"
      top={TINTS.teal}
    />
    <Rect y={252} width={280} height={60} fill={TINTS.sun} />
    <Cup transform="translate(96 260) scale(-1 1)" />
    <Cup transform="translate(184 260)" />
  </Scene>
);
