import { Children, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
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
  const pages = Children.toArray(children);

  useEffect(() => {
    if (pageIndex === visibleIndexRef.current) return;
    scrollRef.current.scrollTo({ x: pageIndex * width, animated: !isMotionReduced });
  }, [isMotionReduced, pageIndex, width]);

  function handleScroll(event) {
    // An offset from before the window narrowed can lie past the last page.
    const visibleIndex = Math.min(pages.length - 1, Math.round(event.nativeEvent.contentOffset.x / width));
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
      {pages.map((page, index) => (
        // On a phone, View translates aria-hidden for screen readers and ScrollView does not.
        <View key={page.key} aria-hidden={index !== pageIndex} style={[styles.page, { width }]}>
          <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>{page}</ScrollView>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
});
