import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { LibraryEntry } from '../../features/library/librarySql';
import { openDocument } from '../../features/navigation/navigation';
import { readable, space } from '../../theme/tokens';
import { IconBadge } from '../IconBadge';
import { IconButton } from '../IconButton';
import { SOURCES } from '../sources';
import { layout } from '../Stacks';
import { Touchable } from '../Touchable';
import { DocumentCard, factsAbout } from './DocumentCard';

export interface Errand {
  kind: 'menu' | 'rename' | 'delete';
  entry: LibraryEntry;
}

interface LibraryRowProps {
  entry: LibraryEntry;
  onErrand: (errand: Errand) => void;
}

/** A document's card with its gestures: tap to open, long press to rename, swipe to delete. */
export const LibraryRow = memo(function LibraryRow({
  entry,
  onErrand,
}: LibraryRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe also counts as a press.
  const swiped = useRef(false);
  const { origin, revision } = factsAbout(entry);

  return (
    <View style={styles.row}>
      <Swipeable
        ref={swipeable}
        rightThreshold={64}
        onSwipeableOpenStartDrag={() => (swiped.current = true)}
        onSwipeableClose={() => (swiped.current = false)}
        onSwipeableWillOpen={() => {
          swipeable.current?.close();
          onErrand({ kind: 'delete', entry });
        }}
        renderRightActions={() => (
          <View style={[layout.centre, styles.behind]}>
            <IconBadge icon={Trash} hue="rose" />
          </View>
        )}
      >
        <Touchable
          aria-label={[entry.title, SOURCES[entry.sourceType].label, origin, revision]
            .filter(Boolean)
            .join(', ')}
          testID="library-row"

          onPress={() => swiped.current || openDocument(entry.id)}
          onLongPress={() => swiped.current || onErrand({ kind: 'rename', entry })}
        >
          <DocumentCard entry={entry} />
        </Touchable>
        <View style={styles.menu}>
          <IconButton
            label={`Options for ${entry.title}`}
            icon={Ellipsis}
            tone="onDeep"
            onPress={() => onErrand({ kind: 'menu', entry })}
          />
        </View>
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { ...readable, paddingHorizontal: space.lg, paddingBottom: space.md },
  behind: { width: 84 },
  menu: { position: 'absolute', top: space.sm, right: space.sm },
});
