/** @jsxRuntime automatic @jsxImportSource preact */
import { dayOf, PARTY_SIZES, type Language } from '@bunting/core';
import type { VNode } from 'preact';
import { catalogs, type Catalog } from '../../volunteers/words/catalogs';
import type { Draft, Faults } from '../draft';
import { isPickable } from '../public-event';
import type { PublicEvent } from '../schemas';
import { Field } from './parts';
import { SpotPicker } from './spot-picker';

interface Entered {
  draft?: Draft;
  faults?: Faults;
}

function Details({ words, draft, faults = {} }: Entered & { words: Catalog }): VNode {
  const firstAtFault = faults.spotIds ? undefined : Object.keys(faults)[0];
  const field = (name: 'name' | 'email' | 'phone' | 'comment'): VNode => (
    <Field
      name={name}
      label={words.form[name]}
      value={draft?.[name]}
      fault={faults[name]}
      autofocus={name === firstAtFault}
    />
  );

  return (
    <div class="card" id="details">
      <h2>{words.form.title}</h2>
      <p class="overlap" hidden>
        {words.event.overlap}
      </p>
      {field('name')}
      {field('email')}
      <div class="pair">
        {field('phone')}
        {field('comment')}
      </div>
      <div class="field">
        <label for="places">{words.form.places}</label>
        <select id="places" name="places">
          {PARTY_SIZES.map((size) => (
            <option selected={size === draft?.places}>{size}</option>
          ))}
        </select>
        {faults.places && <p class="fault">{faults.places}</p>}
      </div>
      <button class="button">{words.form.submit}</button>
    </div>
  );
}

/** Hidden until the page's script takes it up. */
function PickedBar({ words }: { words: Catalog['event'] }): VNode {
  return (
    <div class="bar" id="bar" hidden>
      <div class="row">
        <div class="grow" role="status">
          <strong id="count" data-one={words.onePicked} data-many={words.manyPicked} />
          <p class="overlap" hidden>
            {words.overlap}
          </p>
        </div>
        <button type="button" class="button">
          {words.continue}
        </button>
      </div>
    </div>
  );
}

interface SignupFormProps extends Entered {
  action: string;
  event: PublicEvent;
  language: Language;
}

export function SignupForm({ action, event, language, draft, faults }: SignupFormProps): VNode {
  const words = catalogs[language];
  const open = event.spots.filter(isPickable);
  return (
    <form method="post" action={action}>
      <div class="row spaced">
        <h2 class="grow">{words.event.pickSpots}</h2>
        <span class="soft">
          {words.event.placesLeft(open.reduce((sum, { remaining }) => sum + remaining, 0))}
        </span>
      </div>
      {faults?.spotIds && <p class="fault">{faults.spotIds}</p>}
      {open.length < event.spots.length && (
        <label class="row soft filter" id="filter" hidden>
          <input type="checkbox" autocomplete="off" />
          {words.event.hideFull}
        </label>
      )}
      <SpotPicker
        field="spotIds"
        spots={event.spots}
        picked={draft?.spotIds}
        knownDay={dayOf(event.startsLocal)}
        language={language}
      />
      <Details words={words} draft={draft} faults={faults} />
      <PickedBar words={words.event} />
    </form>
  );
}
