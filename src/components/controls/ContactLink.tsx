import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';

interface ContactLinkProps {
  kind: 'email' | 'phone';
  value: string;
}

const KINDS = {
  email: {
    icon: Mail,
    verb: 'Write to',
    url: (email: string) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
  },
  // Only the number itself is dialled, without an "ext. 12" or "after 5" behind it.
  phone: {
    icon: Phone,
    verb: 'Call',
    url: (phone: string) => `tel:${/\+?\(?\d[\d\s().\-–/]*/.exec(phone)?.[0].replace(/[^\d+]/g, '') ?? ''}`,
  },
};

/** An address or a number that opens the mail app or the dialer. */
export function ContactLink({ kind, value }: ContactLinkProps): ReactNode {
  const { icon, verb, url } = KINDS[kind];
  return (
    <Button
      variant="link"
      icon={icon}
      label={value}
      spokenLabel={`${verb} ${value}`}
      onPress={() => openURL(url(value))}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, gap: space.sm },
});
