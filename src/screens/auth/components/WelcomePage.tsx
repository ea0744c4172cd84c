import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Flags, Screen, ScrollPage, Stack, Text } from '../../../components';
import { space } from '../../../theme';

interface WelcomePageProps {
  title: string;
  lead: string;
  /** The form, on its card. */
  children: ReactNode;
  /** Other ways on, under the card. */
  footer: ReactNode;
}

export function WelcomePage({ title, lead, children, footer }: WelcomePageProps): ReactNode {
  return (
    <Screen>
      <Flags />
      <ScrollPage>
        <Stack gap="lg" style={styles.column}>
          <Stack gap="xs">
            <Text variant="title" role="heading" aria-level={1} centered>
              {title}
            </Text>
            <Text color="inkSoft" centered>
              {lead}
            </Text>
          </Stack>
          <Card>{children}</Card>
          <Stack>{footer}</Stack>
        </Stack>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingTop: space.xxl },
});
