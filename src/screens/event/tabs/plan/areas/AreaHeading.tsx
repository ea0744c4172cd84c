import { shareOf, type Member } from '@bunting/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Checkbox,
  Icon,
  ProgressBar,
  Row,
  Stack,
  Tag,
  Text,
  Touchable,
  useIsCramped,
} from '../../../../../components';
import { sizes, space } from '../../../../../theme';
import { firstName } from '../../../../../utils/first-name';
import type { IdSet } from '../../../../../utils/use-id-set';
import type { Section } from '../plan-rows';

interface AreaHeadingProps {
  section: Section;
  lead: Member | undefined;
  isCollapsed: boolean;
  onToggle: () => void;
  onOpenSpots: () => void;
  selectedIds: ReadonlySet<string>;
  /** Given while tasks are being selected. */
  onSelect?: IdSet['set'];
}

export function AreaHeading({
  section,
  lead,
  isCollapsed,
  onToggle,
  onOpenSpots,
  selectedIds,
  onSelect,
}: AreaHeadingProps): ReactNode {
  const { name, shown, total, done, overdue, coverage } = section;
  const isCramped = useIsCramped();
  const coverageInk = coverage.spotsShort > 0 ? 'cautionInk' : 'goodInk';

  return (
    <Row gap="xs" style={styles.heading}>
      {onSelect && shown.length > 0 && (
        <Checkbox
          meaning="chosen"
          label={`Select all in ${name}`}
          checked={shown.every(({ id }) => selectedIds.has(id))}
          onChange={(checked) =>
            onSelect(
              shown.map(({ id }) => id),
              checked,
            )
          }
        />
      )}
      <Touchable aria-expanded={!isCollapsed} onPress={onToggle} style={styles.toggle}>
        <Icon glyph={isCollapsed ? ChevronRight : ChevronDown} />
        <Stack grow>
          <Row wrap style={styles.names}>
            <Text variant="section" numberOfLines={2}>
              {name}
            </Text>
            {lead && (
              <Text variant="detail" numberOfLines={1}>
                {firstName(lead.name)} leads
              </Text>
            )}
          </Row>
          {total > 0 && (
            <Row wrap>
              {!isCramped && <ProgressBar share={shareOf(done, total)} width={48} />}
              <Text variant="detail">{`${done} of ${total} done`}</Text>
              {overdue > 0 && <Tag tone="danger" label={`${overdue} overdue`} />}
            </Row>
          )}
        </Stack>
      </Touchable>
      {coverage.needed > 0 && (
        <Touchable
          aria-label={`${coverage.filled} of ${coverage.needed} volunteers for ${name}`}
          onPress={onOpenSpots}
          style={styles.coverage}
        >
          <Icon glyph={Users} size={16} color={coverageInk} />
          <Text variant="chip" color={coverageInk}>{`${coverage.filled} of ${coverage.needed}`}</Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touch },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.touch },
  names: { alignItems: 'baseline', rowGap: 0 },
  coverage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.touch,
    paddingLeft: space.xs,
  },
});
