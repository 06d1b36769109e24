import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { toastHidden, type Toast } from '../features/toast/toastSlice';
import { useStoreValue } from '../store/store';
import { themedStyles } from '../theme/palette';
import { corner, space } from '../theme/tokens';
import { Glyph } from './Glyph';
import { layout, Row } from './Stacks';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = { done: 2_500, problem: 7_000 };

export function ToastHost({ only }: { only?: Toast['kind'] }): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const dispatch = useDispatch();
  const toast = useStoreValue((state) => state.toast);

  useAnnouncement(only ? null : toast?.message);
  useEffect(() => {
    if (!toast || only) return;
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [dispatch, only, toast]);

  if (!toast || (only && toast.kind !== only)) return null;
  return (
    <View style={[styles.layer, { top: top + space.sm }]}>
      <Row role="status" style={[styles.toast, styles[toast.kind]]}>
        <Glyph icon={toast.kind === 'done' ? Check : CircleAlert} tone="onDeep" />
        <Typography variant="label" tone="onDeep" style={layout.shrink}>
          {toast.message}
        </Typography>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.large,
  },
  done: { backgroundColor: palette.emerald.deep },
  problem: { backgroundColor: palette.rose.deep },
}));
