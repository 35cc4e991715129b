import { Text as NativeText } from 'react-native';
import { fonts, palette, typography } from '../../constants/theme';

const MAX_FONT_SCALE = 2;

// Like the platforms' own headings, large type scales less than body text.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title: 1.4, heading: 1.6 };

export const Text = ({
  variant = 'body',
  color = 'ink',
  weight,
  align,
  isHeading,
  style,
  ...textProps
}) => (
  <NativeText
    role={isHeading ? 'heading' : undefined}
    maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
    style={[
      typography[variant],
      { color: palette[color], textAlign: align },
      weight && { fontFamily: fonts[weight] },
      style,
    ]}
    {...textProps}
  />
);
