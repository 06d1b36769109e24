// The frame of a screen: safe areas, the keyboard, a scrolling body and a dock for its main action.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/palette';
import { readable, space } from '../theme/tokens';
import { Column, layout } from './Stacks';

export function Page({
  children,
  backdrop,
}: {
  children: ReactNode;
  backdrop?: ReactNode;
}): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={useStyles().page}>
      {backdrop}
      {/* The keyboard covers the home bar, so that inset is not kept above it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
        <View style={[layout.fill, insets]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

export function PageBody({ style, ...rest }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().body, style]}
      {...rest}
    />
  );
}

/** A strip above or below the body that does not scroll with it. */
export function Dock({ style, ...rest }: ViewProps): ReactElement {
  return <Column gap="sm" style={[useStyles().dock, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
  body: { ...readable, flexGrow: 1, gap: space.lg, padding: space.lg },
  dock: { ...readable, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
}));
