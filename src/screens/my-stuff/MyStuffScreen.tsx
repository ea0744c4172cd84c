import type { MyItem } from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Card, List, Loaded, Screen, SectionHeading, TabHeader, Text } from '../../components';
import { useBoard } from '../../contexts/BoardContext';
import { usePeople } from '../../services/members.service';
import { useMyStuff } from '../../services/my-stuff.service';
import { useNow } from '../../utils/use-now';
import { TaskRow } from '../event/tabs/plan/tasks/TaskRow';
import { useCompleteTask } from '../event/tabs/plan/tasks/use-complete-task';
import { PurchaseSheet } from '../event/tabs/shopping/PurchaseSheet';
import { NotificationBell } from '../notifications/NotificationBell';
import { linesOf, type MyLine } from './components/my-lines';
import { MyItemRow } from './components/MyItemRow';
import { MyShiftRow } from './components/MyShiftRow';

export function MyStuffScreen(): ReactNode {
  const { org } = useBoard();
  const navigation = useNavigation();
  const query = useMyStuff();
  const people = usePeople();
  const now = useNow();
  const complete = useCompleteTask();
  const [purchase, setPurchase] = useState<MyItem>();

  function renderLine(line: MyLine): ReactNode {
    switch (line.kind) {
      case 'heading':
        return (
          <SectionHeading title={line.title}>
            {line.count > 0 && <Text variant="detail">{line.count}</Text>}
          </SectionHeading>
        );
      case 'empty':
        return (
          <Card>
            <Text color="inkSoft">{line.text}</Text>
          </Card>
        );
      case 'task':
        return (
          <TaskRow
            task={line.task}
            eventTitle={line.task.eventTitle}
            people={people}
            now={now}
            isSelected={false}
            onComplete={complete}
            onOpen={(taskId) =>
              navigation.navigate('Event', { eventId: line.task.eventId, screen: 'Plan', params: { taskId } })
            }
          />
        );
      case 'store':
        return (
          <Text variant="label" color="inkSoft" role="heading" aria-level={3}>
            {line.store}
          </Text>
        );
      case 'item':
        return <MyItemRow item={line.item} onTick={setPurchase} />;
      case 'shift':
        return <MyShiftRow shift={line.shift} />;
    }
  }

  return (
    <Screen>
      <TabHeader title="My Stuff" caption={org.name}>
        <NotificationBell />
      </TabHeader>
      <Loaded queries={[query]}>
        {(stuff) => (
          <List
            items={linesOf(stuff)}
            keyOf={({ key }) => key}
            kindOf={({ kind }) => kind}
            renderItem={renderLine}
            refreshes={[query]}
          />
        )}
      </Loaded>
      {purchase && <PurchaseSheet item={purchase} onClose={() => setPurchase(undefined)} />}
    </Screen>
  );
}
