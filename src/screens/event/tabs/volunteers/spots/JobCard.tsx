import { formatTimeSpan, placesLeft, shareOf, type Area, type Job, type Spot } from '@bunting/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, Icon, ListRow, ProgressBar, Row, Tag, Text } from '../../../../../components';
import { space } from '../../../../../theme';

interface JobCardProps {
  job: Job<Spot>;
  areas: Area[];
  onOpen: (spotId: string) => void;
}

export function filledLabel({ confirmed, needed }: Spot): string {
  return `${confirmed} of ${needed} filled`;
}

export function JobCard({ job, areas, onOpen }: JobCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row spread wrap style={styles.title}>
        <Text variant="strong">{job.title}</Text>
        {areas
          .filter(({ id }) => job.shifts.some(({ areaId }) => areaId === id))
          .map(({ id, name }) => (
            <Tag key={id} tone="action" label={name} />
          ))}
      </Row>
      {job.shifts.map((spot, position) => {
        const missing = placesLeft(spot);
        const tone = missing > 0 ? 'caution' : 'good';
        return (
          // By position, so that the list can reuse this card's views for another job.
          <Fragment key={position}>
            <Divider />
            <ListRow
              flat
              title={formatTimeSpan(spot)}
              detail={filledLabel(spot)}
              tags={<ProgressBar share={shareOf(spot.confirmed, spot.needed)} tone={tone} width={56} />}
              trailing={
                <Row>
                  <Tag tone={tone} label={missing > 0 ? `Needs ${missing}` : 'Full'} />
                  <Icon glyph={ChevronRight} color="inkFaint" />
                </Row>
              }
              onPress={() => onOpen(spot.id)}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  title: { paddingBottom: space.md },
});
