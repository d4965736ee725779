import {useRef, useState, type RefObject} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** A section counts as reached when its top is this close to the header. */
const REACHED_TOLERANCE = 40;

interface SectionScroll<Section> {
  scrollViewRef: RefObject<ScrollView | null>;
  activeSection: Section;
  isHeaderVisible: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** The `onLayout` of a section that is a direct child of the scroll view. */
  trackSection: (section: Section) => (event: LayoutChangeEvent) => void;
  scrollToSection: (section: Section) => void;
}

/** Links section tabs to a scroll view, under a header that appears after `revealOffset`. */
export function useSectionScroll<Section>(
  sections: readonly [Section, ...Section[]],
  headerHeight: number,
  revealOffset: number,
): SectionScroll<Section> {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Section, number>());
  const isMotionReduced = useReducedMotion();
  const [activeSection, setActiveSection] = useState(sections[0]);
  const [isHeaderVisible, setIsHeaderVisible] = useState(false);

  function getScrollOffset(section: Section): number {
    return (offsetsRef.current.get(section) ?? Infinity) - headerHeight;
  }

  return {
    scrollViewRef,
    activeSection,
    isHeaderVisible,
    onScroll({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) {
      // On a tall screen the page ends before its last section reaches the header.
      const isAtEnd =
        contentOffset.y + layoutMeasurement.height + REACHED_TOLERANCE >=
        contentSize.height;
      const reachedSections = sections.filter(
        section =>
          isAtEnd ||
          getScrollOffset(section) <= contentOffset.y + REACHED_TOLERANCE,
      );
      setActiveSection(reachedSections.at(-1) ?? sections[0]);
      setIsHeaderVisible(contentOffset.y > revealOffset);
    },
    trackSection: section => event => {
      offsetsRef.current.set(section, event.nativeEvent.layout.y);
    },
    scrollToSection: section =>
      scrollViewRef.current?.scrollTo({
        y: getScrollOffset(section),
        animated: !isMotionReduced,
      }),
  };
}
