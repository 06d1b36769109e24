import type { ComponentProps, ReactElement } from 'react';
import { themedStyles } from '../theme/palette';
import { corner, space } from '../theme/tokens';
import { Column } from './Stacks';

export function Panel({ style, ...rest }: ComponentProps<typeof Column>): ReactElement {
  return <Column style={[useStyles().panel, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  panel: {
    padding: space.lg,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.panel,
  },
}));
