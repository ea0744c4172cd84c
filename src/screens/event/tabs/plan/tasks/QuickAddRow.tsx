import { titleField } from '@bunting/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, Input, ListRow, Row, Stack, Text } from '../../../../../components';
import { colors, space } from '../../../../../theme';
import type { Section } from '../plan-rows';
import type { QuickAdd } from './use-quick-add-rows';

interface QuickAddRowProps extends QuickAdd {
  section: Section;
}

/** Return adds the task and leaves the field ready for the next. A task that failed to save waits above it. */
export function QuickAddRow({ section, drafts, activeId, onActivate, onAdd }: QuickAddRowProps): ReactNode {
  const text = useStore(drafts, ({ textBySection }) => textBySection[section.id] ?? '');
  const failed = useStore(drafts, (state) => state.failed).filter(
    ({ sectionId }) => sectionId === section.id,
  );
  const [fault, setFault] = useState<string>();
  const isActive = activeId === section.id;
  const label = `Add a task to ${section.name}`;

  function type(typed: string): void {
    drafts.setState(({ textBySection }) => ({ textBySection: { ...textBySection, [section.id]: typed } }));
    setFault(undefined);
  }

  function add(): void {
    if (!text.trim()) {
      type('');
      return onActivate(undefined);
    }
    const title = titleField.safeParse(text);
    if (!title.success) return setFault(title.error.issues[0]?.message);
    onAdd(section, title.data);
    type('');
  }

  return (
    <Stack gap="sm">
      {failed.map(({ id, title }) => (
        <ListRow
          key={id}
          title={title}
          detail="Not saved. Tap to try again."
          stripe="danger"
          onPress={() => onAdd(section, title, id)}
        />
      ))}
      <Row style={styles.row}>
        {isActive || text ? (
          <Input
            aria-label={label}
            placeholder="Type a task, then press return"
            value={text}
            onChangeText={type}
            onSubmitEditing={add}
            onFocus={() => onActivate(section.id)}
            onBlur={() => isActive && onActivate(undefined)}
            autoFocus={isActive}
            enterKeyHint="enter"
            staysFocused
            invalid={fault !== undefined}
            style={styles.input}
          />
        ) : (
          <Button
            variant="link"
            icon={Plus}
            label="Add a task"
            spokenLabel={label}
            onPress={() => onActivate(section.id)}
            style={styles.link}
          />
        )}
        {text !== '' && <Button variant="link" label="Add" onPress={add} />}
      </Row>
      {fault && (
        <Text variant="detail" color="dangerInk" role="alert">
          {fault}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // As tall as the field, so that nothing jumps under a finger when it closes.
  row: { minHeight: 48 },
  input: { flex: 1, minWidth: 0, backgroundColor: colors.card },
  link: { paddingHorizontal: space.lg },
});
