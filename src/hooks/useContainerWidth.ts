import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

interface ContainerWidth {
  /** 0 until the first layout. */
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the view that receives `onLayout`. */
export function useContainerWidth(): ContainerWidth {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    setWidth(event.nativeEvent.layout.width);
  }, []);
  return {width, onLayout};
}
