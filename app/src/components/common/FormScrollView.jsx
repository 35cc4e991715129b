import { useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { spacing } from '../../constants/theme';

// Leaves room for the hint or error under the input.
const INPUT_MARGIN = spacing.xxxl;

/**
 * A ScrollView that keeps its focused input in view when the keyboard reduces
 * its height. iOS does not do so for a multiline input.
 */
export const FormScrollView = ({ ref, ...scrollProps }) => {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);

  useImperativeHandle(ref, () => scrollRef.current);

  const handleLayout = event => {
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    const content = scrollRef.current?.getInnerViewRef();
    if (!input || !content?.contains(input)) {
      return;
    }
    input.measureLayout(content, (_left, top, _width, height) => {
      const minOffset = Math.min(
        top,
        top + height + INPUT_MARGIN - viewportHeight,
      );
      if (offsetRef.current < minOffset) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    });
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={handleLayout}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      {...scrollProps}
    />
  );
};
