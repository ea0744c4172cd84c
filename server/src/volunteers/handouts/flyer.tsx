/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import { Printout } from '../../documents/printout';
import type { HostedEvent } from '../../events/lock-event';
import { whenAndWhere } from '../../events/when-and-where';
import { catalogs } from '../words/catalogs';

export function flyer(event: HostedEvent, { url, svg }: { url: string; svg: string }): VNode {
  return (
    <Printout
      poster
      caption={catalogs.en.event.needsYourHelp(event.org.name)}
      title={event.title}
      details={whenAndWhere(event)}
    >
      <h2>{catalogs.en.scanToHelp}</h2>
      <p lang="es" class="soft">
        {catalogs.es.scanToHelp}
      </p>
      <div
        class="qr"
        role="img"
        aria-label="QR code of the signup link"
        dangerouslySetInnerHTML={{ __html: svg }}
      />
      <p class="address">{url}</p>
    </Printout>
  );
}
