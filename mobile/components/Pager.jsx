import { Children, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SCREEN_CONTENT_STYLE } from './Screen';

/**
 * Full-width pages, one per child, that a swipe or a new `pageIndex` turns. Each page scrolls vertically
 * when it overflows, and screen readers see only the current one.
 */
export function Pager({ pageIndex, onChangePage, children }) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const visibleIndexRef = useRef(0);

  useEffect(() => {
    if (pageIndex === visibleIndexRef.current) return;
    scrollRef.current.scrollTo({ x: pageIndex * width, animated: !isMotionReduced });
  }, [isMotionReduced, pageIndex, width]);

  function handleScroll(event) {
    const visibleIndex = Math.round(event.nativeEvent.contentOffset.x / width);
    if (visibleIndex === visibleIndexRef.current) return;
    visibleIndexRef.current = visibleIndex;
    onChangePage(visibleIndex);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: pageIndex * width, animated: false })}
    >
      {Children.toArray(children).map((page, index) => (
        <ScrollView
          key={page.key}
          aria-hidden={index !== pageIndex}
          style={[styles.page, { width }]}
          contentContainerStyle={SCREEN_CONTENT_STYLE}
        >
          {page}
        </ScrollView>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
});
