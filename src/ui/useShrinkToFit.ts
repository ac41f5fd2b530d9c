import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';

type Fit = {
  onRoomLayout: (event: LayoutChangeEvent) => void;
  onContentLayout: (event: LayoutChangeEvent) => void;
  /** For the content. A transform changes no layout, so measuring cannot go round in circles. */
  shrunk: ViewStyle | null;
};

export function useShrinkToFit(extent: 'width' | 'height'): Fit {
  const [room, setRoom] = useState(0);
  const [content, setContent] = useState(0);
  return {
    onRoomLayout: ({ nativeEvent }) => setRoom(nativeEvent.layout[extent]),
    onContentLayout: ({ nativeEvent }) => setContent(nativeEvent.layout[extent]),
    shrunk: room > 0 && content > room ? { transform: [{ scale: room / content }] } : null,
  };
}
