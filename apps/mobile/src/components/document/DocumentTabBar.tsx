import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useOpenDocument } from '../../features/documents/documents';
import { themedStyles } from '../../theme/palette';
import { corner, readable, space } from '../../theme/tokens';
import { Glyph } from '../Glyph';
import { layout } from '../Stacks';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

export const DOCUMENT_TABS = [
  { route: 'index', label: 'Text', icon: BookOpen },
  { route: 'summary', label: 'Summary', icon: NotepadText },
  { route: 'quiz', label: 'Quiz', icon: ListChecks },
  { route: 'cards', label: 'Cards', icon: Layers },
  { route: 'chat', label: 'Chat', icon: MessageCircle },
];

export function DocumentTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { id } = useOpenDocument();

  // A tap on a tab ends any highlight and leaves no history, so Back leads to the Library.
  function open(index: number): void {
    const history = state.routes
      .slice(index, index + 1)
      .map(({ key }) => ({ type: 'route' as const, key }));
    const routes = state.routes.map((route) =>
      route.params && 'start' in route.params ? { ...route, params: { id } } : route,
    );
    Keyboard.dismiss();
    navigation.reset({ ...state, index, history, routes });
  }

  return (
    <View style={styles.edge}>
      <View role="tablist" style={styles.bar}>
        {DOCUMENT_TABS.map(({ label, icon }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'violet' : 'secondary';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => open(index)}
              style={[layout.centre, styles.tab, selected && styles.selected]}
            >
              <Glyph icon={icon} tone={tone} />
              <Typography variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
                {label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  edge: { borderBottomWidth: 1, borderColor: palette.border },
  bar: { ...readable, flexDirection: 'row', paddingHorizontal: space.sm, paddingBottom: space.sm },
  tab: { flexGrow: 1, minWidth: 56, gap: 2, padding: 6, borderRadius: corner.medium },
  selected: { backgroundColor: palette.violet.tint },
}));
