import { areaNamed, type Area } from '@bunting/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { attempt, Button, Card, Chip, EmptyState, Row, Stack, Text } from '../../../../components';
import { useAreaChanges } from '../../../../services/areas.service';

const USUAL_AREAS = ['Food', 'Activities', 'Setup'];

interface PlanStarterProps {
  eventId: string;
  areas: Area[];
  onTool: (tool: 'paste' | 'areas') => void;
}

/** The two quick ways to begin, for an event with no tasks. */
export function PlanStarter({ eventId, areas, onTool }: PlanStarterProps): ReactNode {
  const { add } = useAreaChanges(eventId);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="section">Start the plan</Text>
        <Text color="inkSoft">Split the work into areas, or paste a list that you already have.</Text>
      </Stack>
      <Row wrap>
        {USUAL_AREAS.filter((name) => !areaNamed(name, areas)).map((name) => (
          <Chip key={name} icon={Plus} label={name} onPress={() => attempt(() => add({ name }))} />
        ))}
        <Chip icon={Plus} label="Another area" onPress={() => onTool('areas')} />
      </Row>
      <Button variant="soft" icon={ClipboardPaste} label="Paste a plan" onPress={() => onTool('paste')} />
    </Card>
  );
}

export function EmptyPlan({ hasTasks }: { hasTasks: boolean }): ReactNode {
  return hasTasks ? (
    <EmptyState icon={SearchX} title="No tasks match" hint="Choose All, or search for another word." />
  ) : (
    <EmptyState
      icon={ClipboardList}
      title="No tasks yet"
      hint="They show here as soon as your board adds them."
    />
  );
}
