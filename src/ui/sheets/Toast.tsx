import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { useWording } from '../../hooks/useWording';
import { SECOND_MS } from '../../lib/measures';
import { radius, space, touch, useTheme, widths } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SHOWN_MS = 4 * SECOND_MS;
const SHOWN_WITH_BUTTON_MS = 10 * SECOND_MS;
/** Leaves a screen's pinned button free. */
const LIFT = touch.normal + space.xxl;

export type ToastMessage = {
  text: string;
  onUndo?: () => void;
  /** The step that usually comes next. */
  offer?: { label: string; onPress: () => void };
  /** For where the foot of the screen must stay in view, as the instruments must. */
  atTop?: boolean;
  /** For news that nobody asked for: it neither displaces nor covers another toast. */
  aside?: boolean;
};

export const ShowToast = createContext<((message: ToastMessage) => void) | null>(null);

/** Gives the function that confirms an action for a moment, and can offer to undo it. */
export function useToast(): (message: ToastMessage) => void {
  const show = useContext(ShowToast);
  if (!show) throw new Error('A toast needs a SheetHost around it');
  return show;
}

export const ToastUndo = createContext<(() => void) | undefined>(undefined);

/** Does what the toast's Undo button does, for as long as that is shown. */
export function useToastUndo(): (() => void) | undefined {
  return useContext(ToastUndo);
}

/** The height of the toast that is showing, which a tall sheet leaves free above itself. */
export const ToastHeight = createContext(0);

type Props = {
  message: ToastMessage;
  atTop: boolean;
  /** The room that it leaves towards that edge. */
  gap: number;
  onHeight?: (height: number) => void;
  onDone: () => void;
};

export function Toast({ message, atTop, gap, onHeight, onDone }: Props): ReactNode {
  const { t, language } = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const expire = useLatestCallback(onDone);
  const wordedIn = useRef(language);
  const { onUndo, offer } = message;
  const pressable = Boolean(onUndo ?? offer);

  // Its text cannot follow a change of language, so it goes, unless it offers an undo.
  useEffect(() => {
    if (language !== wordedIn.current && !message.onUndo) expire();
    wordedIn.current = language;
  }, [expire, language, message]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => expire(), pressable ? SHOWN_WITH_BUTTON_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [expire, message, pressable]);

  function answer(action: () => void): void {
    onDone();
    action();
  }

  const edge = atTop
    ? { top: insets.top + space.md + gap }
    : { bottom: insets.bottom + LIFT + gap };
  return (
    <View style={[styles.place, edge, !pressable && styles.untouchable]}>
      <View
        role="status"
        onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
        style={[styles.toast, { backgroundColor: colors.raised, borderColor: colors.muted }]}
      >
        <View style={styles.line}>
          <Text style={styles.text}>{message.text}</Text>
          {onUndo && (
            <Touchable onPress={() => answer(onUndo)} style={styles.undo}>
              <Text variant="strong" color="accent">
                {t('common.undo')}
              </Text>
            </Touchable>
          )}
        </View>
        {offer && (
          <Button label={offer.label} onPress={() => answer(offer.onPress)} style={styles.offer} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  toast: {
    flexShrink: 1,
    maxWidth: widths.dialog,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  offer: { margin: space.sm, marginTop: 0 },
  text: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  undo: { justifyContent: 'center', paddingHorizontal: space.lg, borderRadius: radius.sm },
});
