import {useRef} from 'react';
import {SPACING} from '@constants/theme';

/** Keeps the focused field's whole section, suggestions included, inside the scroll view. */
export function useFieldScrolling() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: 0});
  const focusedSectionRef = useRef(null);

  function scrollToSection(_x, top, _width, sectionHeight) {
    const {offset, height} = viewportRef.current;
    const minOffset = top + sectionHeight + SPACING.sm - height;
    const y = Math.min(Math.max(offset, minOffset), top);
    scrollRef.current?.scrollTo({y, animated: false});
  }

  function revealFocusedSection() {
    focusedSectionRef.current?.measureLayout(
      contentRef.current,
      scrollToSection,
    );
  }

  return {
    contentRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll({nativeEvent}) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      // The keyboard shrinks the view after the focus event.
      onLayout({nativeEvent}) {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedSection();
      },
    },
    /** `section` is the view around the focused field, or null on blur. */
    setFocusedSection(section) {
      focusedSectionRef.current = section;
      revealFocusedSection();
    },
  };
}
