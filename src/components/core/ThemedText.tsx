import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  fonts,
  type FontSize,
  fontSizes,
  type FontWeight,
  useColors,
} from '../../theme';

/** Inter has no Thai, Chinese, Japanese or Korean letters. */
const SYSTEM_FONT_SCRIPT = /[\u0E00-\u0E7F\u3040-\u9FFF\uAC00-\uD7AF]/;
/** A shorter line clips stacked Thai marks. */
const TALL_LINE_RATIO = 1.6;
const DISPLAY_LINE_RATIO = 1.22;
const BODY_LINE_RATIO = 1.38;
/** Large sizes grow less than body text does, as in the systems' own type scales. */
const MAXIMUM_SCALES: Partial<Record<FontSize, number>> = {
  heading: 1.6,
  title: 1.3,
  headword: 1.3,
};

export interface ThemedTextProps extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Fills the free space of a row, and wraps within it. */
  isFlexible?: boolean;
}

function needsSystemFont(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && SYSTEM_FONT_SCRIPT.test(child),
  );
}

export function ThemedText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  isFlexible = false,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const colors = useColors();
  const fontSize = fontSizes[size];
  const isDisplaySize = fontSize >= fontSizes.title;
  const usesSystemFont = needsSystemFont(textProps.children);
  const latinLineRatio = isDisplaySize ? DISPLAY_LINE_RATIO : BODY_LINE_RATIO;
  const lineRatio = usesSystemFont || size === 'reading' ? TALL_LINE_RATIO : latinLineRatio;

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAXIMUM_SCALES[size]}
      {...textProps}
      style={[
        {
          fontSize,
          lineHeight: Math.ceil(fontSize * lineRatio),
          color: colors[color],
          textAlign: align,
          flexShrink: 1,
        },
        usesSystemFont
          ? { fontWeight: fonts[weight].systemWeight }
          : { fontFamily: fonts[weight].family },
        isDisplaySize && { letterSpacing: -0.5 },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}
