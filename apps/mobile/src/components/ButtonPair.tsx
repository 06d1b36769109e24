import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { layout, Row } from './Stacks';

/** Two buttons of equal width and height, side by side. */
export function ButtonPair({
  first,
  second,
}: {
  first: ButtonProps;
  second: ButtonProps;
}): ReactElement {
  return (
    <Row gap="md" style={styles.pair}>
      <Button {...first} style={layout.fill} />
      <Button {...second} style={layout.fill} />
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' } });
