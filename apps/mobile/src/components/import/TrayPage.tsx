import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useFileUri } from '../../features/documents/useFileUri';
import type { Draft } from '../../features/import/draftSql';
import { movePicture, removePicture } from '../../features/import/tray';
import { useCommand } from '../../features/runtime/hooks';
import { themedStyles } from '../../theme/palette';
import { corner, readable, space } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Panel } from '../Panel';
import { Column, layout, Row } from '../Stacks';
import { Typography } from '../Typography';

interface TrayPageProps {
  tray: Draft;
  path: string;
  index: number;
  locked: boolean;
  onRetake: () => void;
}

export function TrayPage({ tray, path, index, locked, onRetake }: TrayPageProps): ReactElement {
  const styles = useStyles();
  const { data: uri } = useFileUri(path);
  const move = useCommand(movePicture);
  const remove = useCommand(removePicture);
  const number = index + 1;
  const last = number === tray.picturePaths.length;

  return (
    <View style={styles.row}>
      <Panel style={[layout.row, styles.panel]}>
        <Image
          aria-label={`Picture of page ${number}`}
          source={uri ? { uri } : undefined}
          resizeMode="contain"
          resizeMethod="resize"
          style={styles.thumbnail}
        />
        <Column fill gap="sm">
          <Typography variant="heading" style={styles.name}>{`Page ${number}`}</Typography>
          <Row wrap gap="none">
            <IconButton
              label={`Move page ${number} up`}
              icon={ArrowUp}
              disabled={locked || index === 0}
              onPress={() => move(tray, path, index - 1)}
            />
            <IconButton
              label={`Move page ${number} down`}
              icon={ArrowDown}
              disabled={locked || last}
              onPress={() => move(tray, path, index + 1)}
            />
            <IconButton
              label={`Retake page ${number}`}
              icon={RefreshCw}
              disabled={locked}
              onPress={onRetake}
            />
            <IconButton
              label={`Remove page ${number}`}
              icon={Trash}
              tone="rose"
              disabled={locked}
              onPress={() => remove(tray, path)}
            />
          </Row>
        </Column>
      </Panel>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { ...readable, paddingHorizontal: space.lg, paddingTop: space.sm },
  panel: { gap: space.sm, padding: space.sm },
  thumbnail: {
    width: 84,
    height: 112,
    borderRadius: corner.medium,
    backgroundColor: palette.track,
  },
  name: { paddingLeft: space.md },
}));
