import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Sprout from 'lucide-react-native/icons/sprout';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LibraryEntry } from '../../features/library/librarySql';
import { useLibrary } from '../../features/library/useLibrary';
import { useCommand } from '../../features/runtime/hooks';
import { changeSettings, useSettings } from '../../features/settings/useSettings';
import { space } from '../../theme/tokens';
import { Button } from '../Button';
import { TextBox } from '../Field';
import { IconButton } from '../IconButton';
import { DraftBanner } from '../import/DraftBanner';
import { Loading } from '../Loading';
import { Logo } from '../Logo';
import { Dock, Page, PageBody } from '../Page';
import { Pill } from '../Pill';
import { Spotlight } from '../Spotlight';
import { layout, Row } from '../Stacks';
import { Typography } from '../Typography';
import { ErrandSheet } from './ErrandSheet';
import { LibraryRow, type Errand } from './LibraryRow';

const SORTS = {
  newest: { label: 'Newest', icon: Clock, hint: 'Sorts by title instead', other: 'title' },
  title: { label: 'Title', icon: ArrowDownAZ, hint: 'Sorts by newest instead', other: 'newest' },
} as const;

const openImport = (): void => router.navigate('/import');

interface ShelfProps {
  total: number;
  shown: LibraryEntry[];
  onErrand: (errand: Errand) => void;
}

const Shelf = memo(function Shelf({ total, shown, onErrand }: ShelfProps): ReactElement {
  if (shown.length > 0) {
    return (
      <FlashList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LibraryRow entry={item} onErrand={onErrand} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    );
  }
  return (
    <PageBody>
      {total > 0 ? (
        <Spotlight
          icon={SearchX}
          hue="sky"
          title="No title matches"
          message="Try fewer or different words."
        />
      ) : (
        <Spotlight
          icon={Sprout}
          hue="emerald"
          title="No study material yet"
          message="Bring in a page, a PDF or your notes, and get summaries, quizzes and flashcards from it."
        >
          <Button label="Import" icon={Plus} onPress={openImport} />
        </Spotlight>
      )}
    </PageBody>
  );
});

export function LibraryScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [errand, setErrand] = useState<Errand | null>(null);
  const library = useLibrary(useDeferredValue(search), useIsFocused());
  const { other, ...sort } = SORTS[useSettings().librarySort];
  const change = useCommand(changeSettings);

  return (
    <Page>
      <Dock style={styles.top}>
        <Row>
          <Logo size={36} />
          <Typography role="heading" variant="display" numberOfLines={1} style={layout.fill}>
            Library
          </Typography>
          <IconButton
            label="Settings"
            icon={Settings}
            onPress={() => router.navigate('/settings')}
          />
          <IconButton label="Add study material" icon={Plus} filled onPress={openImport} />
        </Row>
        {Boolean(library?.total) && (
          <Row>
            <TextBox
              role="searchbox"
              aria-label="Search by title"
              placeholder="Search by title"
              returnKeyType="search"
              clearButtonMode="while-editing"
              autoCorrect={false}
              value={search}
              onChangeText={setSearch}
              style={styles.search}
            />
            <Pill {...sort} onPress={() => change({ librarySort: other })} />
          </Row>
        )}
        <DraftBanner />
      </Dock>
      {library ? <Shelf {...library} onErrand={setErrand} /> : <Loading />}
      {errand && <ErrandSheet errand={errand} onChange={setErrand} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingTop: space.md },
  search: { flex: 1, minWidth: 0 },
});
