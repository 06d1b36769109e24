import type { ReactElement, ReactNode } from 'react';
import { Column } from './Stacks';
import { Typography } from './Typography';

/** A heading with what belongs under it. */
export function Topic({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      {children}
    </Column>
  );
}
