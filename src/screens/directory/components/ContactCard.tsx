import type { Contact } from '@bunting/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  ContactLink,
  IconButton,
  Row,
  Stack,
  Tag,
  Text,
  useIsCramped,
} from '../../../components';
import { space } from '../../../theme';
import { KINDS } from './kinds';

interface ContactCardProps {
  contact: Contact;
  /** Missing for those who may not edit. */
  onEdit?: () => void;
}

export function ContactCard({ contact, onEdit }: ContactCardProps): ReactNode {
  const { kind, name, company, phone, email, notes } = contact;
  const isCramped = useIsCramped();
  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.top}>
        {!isCramped && <Avatar name={name} size={40} />}
        <Stack grow gap="xs">
          <Text variant="strong" role="heading" aria-level={2}>
            {name}
          </Text>
          <Row wrap>
            {company ? <Text variant="detail">{company}</Text> : null}
            <Tag {...KINDS[kind]} />
          </Row>
        </Stack>
        {onEdit && <IconButton variant="bare" icon={Pencil} label={`Edit ${name}`} onPress={onEdit} />}
      </Row>
      {phone || email ? (
        <Row wrap gap="lg" style={styles.links}>
          {phone ? <ContactLink kind="phone" value={phone} /> : null}
          {email ? <ContactLink kind="email" value={email} /> : null}
        </Row>
      ) : null}
      {notes ? (
        <Text variant="detail" selectable>
          {notes}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: { alignItems: 'flex-start' },
  links: { rowGap: 0, marginVertical: -space.xs },
});
