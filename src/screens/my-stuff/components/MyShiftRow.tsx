import { formatWhen, joinDetails, type MyShift } from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, ListRow } from '../../../components';

interface MyShiftRowProps {
  shift: MyShift;
}

export function MyShiftRow({ shift }: MyShiftRowProps): ReactNode {
  const navigation = useNavigation();
  const when = joinDetails(
    formatWhen(shift, { compact: true }),
    shift.places > 1 && `${shift.places} people`,
  );
  return (
    <ListRow
      title={shift.title}
      detail={`${when}\n${joinDetails(shift.eventTitle, shift.location)}`}
      trailing={<Icon glyph={ChevronRight} color="inkFaint" />}
      onPress={() => navigation.navigate('Event', { eventId: shift.eventId, screen: 'Volunteers' })}
    />
  );
}
