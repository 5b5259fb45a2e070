import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

const FIELD_LABEL_HEIGHT = 32;

/** The keyboard shrinks a sheet after its field has the focus, which can clip that field. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    function scrollToFocusedInput() {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - FIELD_LABEL_HEIGHT }),
      );
    }
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} className="gap-4 px-gutter">
        {children}
      </View>
    </ScrollView>
  );
}
