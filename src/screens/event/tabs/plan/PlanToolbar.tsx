import type { Task } from '@bunting/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Chips,
  IconButton,
  Row,
  SearchField,
  Stack,
  useIsCramped,
  type Glyph,
} from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { TASK_FILTERS, type Narrowing, type TaskFilter } from './plan-rows';

interface PlanToolbarProps {
  tasks: Task[];
  narrowing: Narrowing;
  onFilter: (filter: TaskFilter) => void;
  onSearch: (search: string) => void;
  onTool: (tool: 'select' | 'paste' | 'areas') => void;
}

export function PlanToolbar({ tasks, narrowing, onFilter, onSearch, onTool }: PlanToolbarProps): ReactNode {
  const { canEdit } = useBoard();
  const [isSearching, setIsSearching] = useState(false);
  const isCramped = useIsCramped();
  // Without their icons, all four tools fit one line.
  const ifRoomy = (icon: Glyph): Glyph | undefined => (isCramped && canEdit ? undefined : icon);

  const filters = (Object.keys(TASK_FILTERS) as TaskFilter[]).map((value) => {
    const needsAttention = value === 'Overdue' || value === 'Unassigned';
    const count = needsAttention ? tasks.filter((task) => TASK_FILTERS[value](task, narrowing)).length : 0;
    return { value, label: count > 0 ? `${value} ${count}` : value };
  });

  function endSearch(): void {
    onSearch('');
    setIsSearching(false);
  }

  return (
    <Stack>
      <Chips label="Show" scrolls choices={filters} value={narrowing.filter} onChange={onFilter} />
      {isSearching ? (
        <Row gap="xs">
          <Stack grow>
            <SearchField label="Search tasks" value={narrowing.search} onChange={onSearch} autoFocus />
          </Stack>
          <IconButton variant="bare" icon={X} label="End search" onPress={endSearch} />
        </Row>
      ) : (
        <Row spread wrap gap="xs">
          <Button variant="link" icon={ifRoomy(Search)} label="Search" onPress={() => setIsSearching(true)} />
          {canEdit && (
            <>
              <Button
                variant="link"
                icon={ifRoomy(ListChecks)}
                label="Select"
                onPress={() => onTool('select')}
              />
              <Button
                variant="link"
                icon={ifRoomy(ClipboardPaste)}
                label="Paste"
                spokenLabel="Paste a plan"
                onPress={() => onTool('paste')}
              />
              <Button variant="link" icon={ifRoomy(Layers)} label="Areas" onPress={() => onTool('areas')} />
            </>
          )}
        </Row>
      )}
    </Stack>
  );
}
