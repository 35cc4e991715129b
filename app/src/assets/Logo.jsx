import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS, LOGO_VIEW_BOX_SIZE } from './logoPaths';

export const Logo = ({ size, color }) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
  >
    {LOGO_PATHS.map(path => (
      <Path key={path} d={path} fill={color} />
    ))}
  </Svg>
);
