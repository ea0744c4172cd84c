/** @jsxRuntime automatic @jsxImportSource preact */
import { dayOf, formatDay, formatTimeSpan, joinDetails, type Language } from '@bunting/core';
import type { VNode } from 'preact';
import { zoneName } from '../../time/zones';
import { catalogs, type Catalog } from '../../volunteers/words/catalogs';
import type { Draft, Setback } from '../draft';
import type { PublicEvent } from '../schemas';
import { otherLanguages, Page } from './page';
import { Field, Icon, Notice, RefusalNotice } from './parts';
import { SignupForm } from './signup-form';
import { SpotPicker } from './spot-picker';

/** What came of the visitor's last submit. */
export interface SignupOutcome extends Setback {
  /** Set when that was "Email me my signups". */
  lookup?: 'sent' | 'failed';
}

interface SignupPageProps {
  slug: string;
  language: Language;
  event: PublicEvent;
  draft?: Draft;
  outcome?: SignupOutcome;
}

/** A longer description is folded, so that the spots start on the first screen. */
const SHORT_DESCRIPTION = /^.{1,140}$/;

function pathOf({ slug, language }: SignupPageProps, form = ''): string {
  return `/public/${slug}${form}?lang=${language}`;
}

function whenOf({ event, language }: SignupPageProps): string {
  const hours = formatTimeSpan(event, { language, compact: true });
  return joinDetails(
    formatDay(event.startsLocal, 'long', language),
    `${hours} ${zoneName(new Date(event.startsAt), event.timezone)}`,
  );
}

function Description({ text, words }: { text: string; words: Catalog }): VNode {
  if (SHORT_DESCRIPTION.test(text)) return <p>{text}</p>;
  return (
    <details>
      <summary>{words.event.about}</summary>
      <p class="typed">{text}</p>
    </details>
  );
}

function Masthead(props: SignupPageProps): VNode {
  const { event, language } = props;
  const words = catalogs[language];
  return (
    <>
      <div class="row">
        <p class="soft grow masthead">{words.event.needsYourHelp(event.organizationName)}</p>
        {otherLanguages(language).map((other) => (
          <a class="link" lang={other} href={pathOf({ ...props, language: other })}>
            {catalogs[other].languageName}
          </a>
        ))}
      </div>
      <h1>{event.title}</h1>
      <div class="facts">
        <p class="row top soft">
          <Icon name="calendar" />
          <span class="grow">{whenOf(props)}</span>
        </p>
        {event.location && (
          <p class="row top soft">
            <Icon name="pin" />
            <span class="grow">{event.location}</span>
          </p>
        )}
        {event.description && <Description text={event.description} words={words} />}
      </div>
    </>
  );
}

/** Carries the whole draft along, so that the picks are still there afterwards. */
function LookupButton(props: SignupPageProps): VNode {
  return (
    <form method="post" action={pathOf(props, '/my-signups')}>
      {Object.entries(props.draft ?? {}).map(([name, values]) =>
        [values].flat().map((value) => <input type="hidden" name={name} value={value} />),
      )}
      <button class="button">{catalogs[props.language].lookup.submit}</button>
    </form>
  );
}

function LookupForm(props: SignupPageProps): VNode {
  const { draft, outcome, language } = props;
  const words = catalogs[language];
  const fault = outcome?.lookup && outcome.faults?.email;
  return (
    <details class="spaced" open={Boolean(fault)}>
      <summary>{words.lookup.prompt}</summary>
      <form method="post" action={pathOf(props, '/my-signups')}>
        <Field
          name="email"
          id="lookup"
          label={words.lookup.address}
          value={fault && draft?.email}
          fault={fault}
          autofocus={Boolean(fault)}
        />
        <button class="button quiet">{words.lookup.submit}</button>
      </form>
    </details>
  );
}

function News(props: SignupPageProps): VNode | null {
  const { event, language, draft, outcome } = props;
  const words = catalogs[language];
  if (outcome?.refusal) {
    return (
      <RefusalNotice refusal={outcome.refusal} language={language} zone={event.timezone}>
        {outcome.refusal.reason === 'already_signed_up' && <LookupButton {...props} />}
      </RefusalNotice>
    );
  }
  if (outcome?.lookup === 'sent')
    return <Notice title={words.lookup.sentTitle}>{words.lookup.sent(draft?.email ?? '')}</Notice>;
  if (event.state !== 'open')
    return <Notice title={words.states[event.state].title}>{words.states[event.state].text}</Notice>;
  if (!outcome?.faults || outcome.lookup) return null;
  return (
    <Notice bad title={words.faults.summary}>
      {words.faults.lookBelow}
    </Notice>
  );
}

export function signupPage(props: SignupPageProps): VNode {
  const { event, language, draft, outcome } = props;
  // Someone who lost the very last place still sees what they typed.
  const showsForm = event.state === 'open' || (event.state === 'full' && outcome?.refusal !== undefined);
  return (
    <Page
      language={language}
      title={event.title}
      summary={joinDetails(whenOf(props), event.location)}
      footer={catalogs[language].privacy}
    >
      <Masthead {...props} />
      <News {...props} />
      {showsForm && (
        <SignupForm
          action={pathOf(props, '/signups')}
          event={event}
          language={language}
          draft={draft}
          faults={outcome?.lookup ? undefined : outcome?.faults}
        />
      )}
      {!showsForm && event.state === 'full' && (
        <SpotPicker
          field="spotIds"
          spots={event.spots}
          knownDay={dayOf(event.startsLocal)}
          language={language}
        />
      )}
      {event.state !== 'empty' && event.state !== 'over' && <LookupForm {...props} />}
    </Page>
  );
}
