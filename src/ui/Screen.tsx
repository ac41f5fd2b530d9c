import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../hooks/useWording';
import { space, touch, useTheme, widths, type TextVariant } from '../theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Text } from './Text';

/** A title that is someone's name for a thing may have 60 characters. Longer ones are set smaller. */
const MAX_TITLE_LENGTH = 21;
const MAX_HEADING_LENGTH = 36;

export const TITLE_HEIGHT = touch.normal + space.lg;

function variantFor({ length }: string): TextVariant {
  if (length <= MAX_TITLE_LENGTH) return 'title';
  return length <= MAX_HEADING_LENGTH ? 'heading' : 'strong';
}

type Props = {
  title: string;
  onBack?: () => void;
  /** Icon buttons at the end of the title line. */
  actions?: ReactNode;
  /** Stays in view under the body: the screen's main button. */
  footer?: ReactNode;
  /** False where the body scrolls by itself, as a FlatList does. */
  scroll?: boolean;
  /** For a body laid out in columns. */
  wide?: boolean;
  children: ReactNode;
};

export function Screen({
  title,
  onBack,
  actions,
  footer,
  scroll = true,
  wide,
  children,
}: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const ground = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const column = [styles.column, { maxWidth: wide ? widths.columns : widths.readable }];

  return (
    <View style={[styles.fill, ground]}>
      <KeyboardAvoider>
        <View style={[column, styles.header]}>
          {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
          <Text
            role="heading"
            aria-level={1}
            variant={variantFor(title)}
            style={[styles.fill, !onBack && styles.firstInLine]}
          >
            {title}
          </Text>
          {actions}
        </View>
        {scroll ? (
          <ScrollView
            // Safari's keyboard cannot otherwise scroll a body that holds only text.
            {...Platform.select({ web: { tabIndex: 0 as const } })}
            keyboardShouldPersistTaps="handled"
            style={Boolean(footer) && [styles.aboveFooter, { borderColor: colors.line }]}
            contentContainerStyle={[column, styles.body]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.body, styles.fill]}>{children}</View>
        )}
        <Footer style={[column, wide && styles.narrow]}>{footer}</Footer>
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TITLE_HEIGHT,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  aboveFooter: { borderBottomWidth: 1 },
  narrow: { maxWidth: widths.dialog },
  firstInLine: { marginLeft: space.md },
  body: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
