import { useContext, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import { radius, space, useTheme, widths } from '../../theme';
import { Footer } from '../Footer';
import { IconButton } from '../IconButton';
import { KeyboardAvoider } from '../KeyboardAvoider';
import { shieldLastTouch, shieldTap } from '../TapShield';
import { Text } from '../Text';
import { Layer } from './Layer';
import { useCovered } from './sheetStack';
import { ToastHeight } from './Toast';
import { useBorrowedFocus } from './useBorrowedFocus';
import { useDismissKey } from './useDismissKey';

type Props = {
  title: string;
  /** Called for the close button, a tap beside the sheet, Escape and Android's back button. */
  onClose: () => void;
  /** Stays in view under the scrolling body: the sheet's buttons. */
  footer?: ReactNode;
  testID?: string;
  children?: ReactNode;
};

/** Kept after the toast has gone, so that nothing moves under a finger. */
function useRoomForToast(): number {
  const height = useContext(ToastHeight);
  const [tallest, setTallest] = useState(height);
  if (height > tallest) setTallest(height);
  return tallest && tallest + space.sm;
}

export function SheetPanel({ title, onClose, footer, testID, children }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { navigation } = useLayout();
  const atBottom = navigation === 'tabBar';
  // Under the body, the buttons would leave a phone on its side no room for it.
  const footerBeside = navigation === 'narrowRail' && Boolean(footer);
  const covered = useCovered();
  const roomForToast = useRoomForToast();
  const heading = useRef<View>(null);
  useBorrowedFocus(heading);
  useDismissKey(!covered, onClose);
  useLayoutEffect(shieldLastTouch, []);

  const shape = atBottom
    ? [styles.bottomSheet, { paddingBottom: insets.bottom }]
    : [styles.dialog, { marginBottom: insets.bottom + space.md }];

  return (
    <Layer covered={covered} style={StyleSheet.absoluteFill}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => {
          shieldTap(nativeEvent);
          onClose();
        }}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoider>
        <View style={[styles.place, { paddingTop: insets.top + space.md }]}>
          <View style={[styles.spacer, { minHeight: roomForToast }]} />
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            testID={testID}
            style={[
              styles.panel,
              shape,
              footerBeside && styles.wide,
              { backgroundColor: colors.background, borderColor: colors.line },
            ]}
          >
            <View style={styles.header}>
              <View ref={heading} accessible role="heading" tabIndex={-1} style={styles.title}>
                <Text variant="heading">{title}</Text>
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <View style={[styles.parts, footerBeside && styles.sideBySide]}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={footerBeside && styles.rest}
                contentContainerStyle={styles.body}
              >
                {children}
              </ScrollView>
              <Footer style={footerBeside && styles.beside}>{footer}</Footer>
            </View>
          </View>
          {!atBottom && <View style={styles.spacer} />}
        </View>
      </KeyboardAvoider>
    </Layer>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
  panel: { flexShrink: 1, width: '100%', overflow: 'hidden' },
  bottomSheet: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  dialog: { maxWidth: widths.dialog, borderWidth: 1, borderRadius: radius.lg },
  wide: { width: '96%', maxWidth: widths.readable },
  parts: { flexShrink: 1 },
  sideBySide: { flexDirection: 'row' },
  rest: { flex: 1 },
  beside: {
    width: 252,
    justifyContent: 'flex-end',
    paddingLeft: 0,
    paddingTop: 0,
    paddingBottom: space.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  title: { flex: 1, paddingLeft: space.lg },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
