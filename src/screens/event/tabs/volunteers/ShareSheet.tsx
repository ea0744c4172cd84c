import { formatDay, type PlannedEvent } from '@bunting/core';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Button, confirm, Loaded, Sheet, showToast, Text } from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { useDevice } from '../../../../contexts/DeviceContext';
import { useReplaceLink } from '../../../../services/events.service';
import { fetchPrintout, useQrCode } from '../../../../services/handouts.service';

const COPIED = 'Link copied. Paste it into a chat or an email.';
const QR_SIZE = 220;

export function useShareLink({ title, startsLocal, signupUrl }: PlannedEvent): () => Promise<void> {
  const { sharing } = useDevice();
  return async () => {
    const outcome = await sharing.shareLink({
      text: `Can you help at ${title} on ${formatDay(startsLocal, 'long')}?`,
      url: signupUrl,
    });
    if (outcome === 'copied') showToast(COPIED);
  };
}

interface ShareSheetProps {
  event: PlannedEvent;
  onClose: () => void;
}

export function ShareSheet({ event, onClose }: ShareSheetProps): ReactNode {
  const { canEdit } = useBoard();
  const { sharing, printing } = useDevice();
  const qrCode = useQrCode(event);
  const replaceLink = useReplaceLink(event.id);

  async function askAndReplace(): Promise<void> {
    const message =
      'The old link, its QR code and any printed flyers stop working. Everyone who has signed up keeps their place.';
    if (
      !(await confirm({
        title: 'Replace the signup link?',
        message,
        confirmLabel: 'Replace link',
        destroys: true,
      }))
    )
      return;
    await replaceLink();
    showToast('This is the new link. The old one no longer works.');
  }

  return (
    <Sheet title="Signup link" onClose={onClose}>
      <View style={styles.code}>
        <Loaded queries={[qrCode]}>
          {({ svg }) => (
            <View accessible role="img" aria-label="QR code of the signup link">
              <SvgXml xml={svg} width={QR_SIZE} height={QR_SIZE} />
            </View>
          )}
        </Loaded>
      </View>
      <Text variant="detail" selectable centered>
        {event.signupUrl}
      </Text>
      <Button
        icon={Copy}
        label="Copy link"
        onPress={() => sharing.copy(event.signupUrl).then(() => showToast(COPIED))}
      />
      <Button
        variant="soft"
        icon={Printer}
        label="Print a flyer"
        onPress={async () => printing.print(await fetchPrintout(event.id, 'flyer'))}
      />
      {canEdit && <Button variant="dangerLink" label="Replace link" onPress={askAndReplace} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: QR_SIZE, alignItems: 'center' },
});
