import { sizes } from '@degul/theme';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

interface StickyTabs<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** What is under the top bar. */
  scrolledSection: 'gallery' | 'details' | 'tabs';
  /** Lets the tabs stay pinned when the selected list is short. */
  minContentHeight: number;
  setOverviewHeight: (height: number) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToTabs: () => void;
}

const galleryScrollDistance = 170;

export function useStickyTabs<Item>(): StickyTabs<Item> {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [overviewHeight, setOverviewHeight] = useState(frame.height);
  const [scrolledSection, setScrolledSection] =
    useState<StickyTabs<Item>['scrolledSection']>('gallery');
  const pinnedOffset = overviewHeight - insets.top - sizes.header;

  return {
    listRef,
    scrolledSection,
    minContentHeight: pinnedOffset + frame.height,
    setOverviewHeight,
    handleScroll({ nativeEvent: { contentOffset } }) {
      if (contentOffset.y > pinnedOffset) {
        setScrolledSection('tabs');
      } else {
        setScrolledSection(contentOffset.y > galleryScrollDistance ? 'details' : 'gallery');
      }
    },
    scrollToTabs: () => listRef.current?.scrollToOffset({ offset: pinnedOffset, animated: false }),
  };
}
