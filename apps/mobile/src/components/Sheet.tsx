import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/palette';
import { corner, readable, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { layout, Row } from './Stacks';
import { ToastHost } from './ToastHost';
import { Typography } from './Typography';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The modal itself does not animate: iOS cannot present one while another is still fading out.
const RISING = FadeInDown.duration(180);

/** A dialog at the foot of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}

      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.scrim}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={RISING}
          style={[styles.sheet, { marginTop: top + space.xl, paddingBottom: bottom }]}
        >
          <Row style={styles.header}>
            <Typography role="heading" variant="heading" numberOfLines={3} style={layout.fill}>
              {title}
            </Typography>
            <IconButton label="Close" icon={X} tone="secondary" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A modal lies over the app's own toasts, and a failed save must still be seen. */}
      <ToastHost only="problem" />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    ...readable,
    flexShrink: 1,
    borderTopLeftRadius: corner.large,
    borderTopRightRadius: corner.large,
    backgroundColor: palette.raised,
  },
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
}));
