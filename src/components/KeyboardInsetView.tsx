import {useEffect, useRef, useState, type ReactNode} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';

interface KeyboardInsetViewProps {
  children: ReactNode;
}

/**
 * Fills its parent and pads by the keyboard's overlap. Unlike
 * KeyboardAvoidingView it measures in window coordinates, so it needs no offset
 * under a header, above the tab bar or in a pane.
 */
export function KeyboardInsetView({children}: KeyboardInsetViewProps) {
  const viewRef = useRef<View>(null);
  const [overlap, setOverlap] = useState(0);

  useEffect(() => {
    // Android emits no keyboardWill* events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, ({endCoordinates}) => {
        viewRef.current?.measureInWindow((_x, y, _width, height) => {
          setOverlap(Math.max(0, y + height - endCoordinates.screenY));
        });
      }),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setOverlap(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.container, {paddingBottom: overlap}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
