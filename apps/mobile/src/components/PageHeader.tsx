import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { goBack } from '../features/navigation/navigation';
import { readable, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Stacks';
import { Typography } from './Typography';

interface PageHeaderProps {
  title?: string;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function PageHeader({ title, children }: PageHeaderProps): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
      {title !== undefined && (
        <Typography role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Typography>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...readable, minHeight: 52, paddingLeft: space.xs, paddingRight: space.lg },
  title: { flex: 1 },
});
