/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import { shiftPath } from '../../volunteers/shifts';
import { catalogs } from '../../volunteers/words/catalogs';
import type { Setback } from '../draft';
import { isPickable } from '../public-event';
import type { PublicSpot } from '../schemas';
import { cancelPage } from './cancel-page';
import { RefusalNotice } from './parts';
import { MySignupsLink, PrivatePage, ShiftLine, type Visit } from './private-page';
import { SpotPicker } from './spot-picker';

export function swapPage(visit: Visit, spots: PublicSpot[], setback?: Setback): VNode {
  const { event, shift, submission, now } = visit;
  if (shift.status === 'cancelled' || shift.spot.endsAt <= now) return cancelPage(visit);

  const { language } = shift;
  const words = catalogs[language];

  const held = new Set(submission.map(({ spotId }) => spotId));
  const choices = spots.filter(
    (spot) => event.signupsOpen && isPickable(spot) && spot.remaining >= shift.places && !held.has(spot.id),
  );

  return (
    <PrivatePage visit={visit} page="change" title={words.swap.title}>
      {setback?.refusal && (
        <RefusalNotice
          refusal={setback.refusal}
          language={language}
          zone={event.org.timezone}
          next={words.swap.kept}
        />
      )}
      <div class="card">
        <ShiftLine event={event} shift={shift} />
        <a class="link" href={shiftPath('cancel', shift)}>
          {words.cancel.submit}
        </a>
      </div>
      {choices.length > 0 ? (
        <form method="post" action={shiftPath('change', shift)}>
          <h2 class="spaced">{words.swap.pick}</h2>
          {setback?.faults && <p class="fault">{setback.faults.spotIds}</p>}
          <SpotPicker field="spotId" spots={choices} language={language} />
          <button class="button sticky">{words.swap.submit}</button>
        </form>
      ) : (
        <p class="notice">{event.signupsOpen ? words.swap.nothingOpen : words.states.closed.title}</p>
      )}
      <MySignupsLink shift={shift} label={words.mine.back} />
    </PrivatePage>
  );
}
