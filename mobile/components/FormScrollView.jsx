import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '@/constants/theme';

const FocusedFieldContext = createContext(() => {});

/** Returns a function that a field calls with its view when it gains focus, and with null on blur. */
export function useSetFocusedField() {
  return useContext(FocusedFieldContext);
}

/** A ScrollView that brings the focused field back into view when the keyboard makes it shorter. */
export function FormScrollView({ children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  const setFocusedField = useCallback((fieldView) => {
    focusedFieldRef.current = fieldView;
  }, []);

  function handleScroll(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  function handleLayout(event) {
    const visibleHeight = event.nativeEvent.layout.height;
    const scrollView = scrollViewRef.current;
    if (scrollView === null) return;
    focusedFieldRef.current?.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
      const requiredOffset = top + height + SPACING.gap - visibleHeight;
      if (requiredOffset > scrollOffsetRef.current) scrollView.scrollTo({ y: requiredOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={handleScroll}
      onLayout={handleLayout}
      {...scrollViewProps}
    >
      <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
