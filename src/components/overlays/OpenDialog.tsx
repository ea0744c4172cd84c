import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, corners, lift, space } from '../../theme';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Stack } from '../layout/Stack';
import { useDialog } from './dialogs';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

/** Draws the question that `ask` or `confirm` has open. */
export function OpenDialog(): ReactNode {
  const question = useDialog((state) => state.question);
  if (!question) return null;
  const { title, message, answers, cancelLabel = 'Cancel', settle } = question;
  const dismiss = (): void => settle(undefined);

  return (
    <Overlay label={title} onRequestClose={dismiss}>
      <Scrim onPress={dismiss} />
      <View style={styles.centre}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text color="inkSoft">{message}</Text>
          <Stack gap="sm" style={styles.answers}>
            {answers.map(({ value, label, destroys }, index) => (
              <Button
                key={value}
                label={label}
                variant={destroys ? 'danger' : index === 0 ? 'primary' : 'soft'}
                onPress={() => settle(value)}
              />
            ))}
            <Button variant="link" label={cancelLabel} onPress={dismiss} />
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: corners.card,
    backgroundColor: colors.card,
    ...lift.floating,
  },
  content: { padding: space.xl, paddingBottom: space.md, gap: space.sm },
  answers: { paddingTop: space.md },
});
