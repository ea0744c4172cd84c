/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import { shiftPath } from '../../volunteers/shifts';
import { catalogs } from '../../volunteers/words/catalogs';
import { MySignupsLink, OpenSpotsLink, PrivatePage, ShiftLine, type Visit } from './private-page';

export function cancelPage(visit: Visit): VNode {
  const { event, shift, submission } = visit;
  const words = catalogs[shift.language];

  if (shift.status === 'cancelled') {
    return (
      <PrivatePage visit={visit} page="cancel" title={words.cancel.done} done>
        <div class="card">
          <ShiftLine event={event} shift={shift}>
            <span class="tag">{words.shift.cancelled}</span>
          </ShiftLine>
          <p class="spaced">{words.cancel.thanks}</p>
        </div>
        {submission.length > 0 && <MySignupsLink shift={shift} label={words.mine.back} />}
        <OpenSpotsLink {...visit} />
      </PrivatePage>
    );
  }

  if (shift.spot.endsAt <= visit.now) {
    return (
      <PrivatePage visit={visit} page="cancel" title={words.cancel.tooLate}>
        <MySignupsLink shift={shift} label={words.mine.back} />
      </PrivatePage>
    );
  }

  return (
    <PrivatePage visit={visit} page="cancel" title={words.cancel.title}>
      <div class="card">
        <ShiftLine event={event} shift={shift} />
      </div>
      <form method="post" action={shiftPath('cancel', shift)}>
        <button class="button danger">{words.cancel.submit}</button>
      </form>
      <MySignupsLink shift={shift} label={words.cancel.keep} />
    </PrivatePage>
  );
}
