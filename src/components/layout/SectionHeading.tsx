import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Text } from '../basics/Text';
import { Row } from './Stack';

interface SectionHeadingProps {
  title: string;
  /** Stands at the right edge. */
  children?: ReactNode;
}

export function SectionHeading({ title, children }: SectionHeadingProps): ReactNode {
  return (
    <Row style={styles.heading}>
      <Text variant="section" role="heading" aria-level={2} grow>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touch },
});
