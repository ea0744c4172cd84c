// Everything that volunteers read, on pages and in emails. Other languages take their type from this one.
/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- each entry is a string */
import { countOf, LIMITS } from '@bunting/core';

export const en = {
  languageName: 'English',
  scanToHelp: 'Scan to pick a time to help',
  privacy: 'Only the organizers see your details.',

  event: {
    needsYourHelp: (group: string) => `${group} needs your help`,
    about: 'About this event',
    pickSpots: 'Pick your spots',
    placesLeft: (places: number) => `${countOf(places, 'place')} left`,
    full: 'Full',
    started: 'Started',
    hideFull: 'Hide full spots',
    onePicked: '1 spot picked',
    manyPicked: '# spots picked',
    overlap: 'Some of your picks overlap.',
    continue: 'Continue',
  },

  states: {
    closed: { title: 'Signups are closed.', text: 'If you have signed up, your place is kept.' },
    full: { title: 'Every spot is filled', text: 'Thank you! A place may open up, so do look again later.' },
    empty: { title: 'No spots yet', text: 'The organizers are still planning. Please look again soon.' },
    started: {
      title: 'Every shift has started',
      text: 'If you can still help, ask an organizer at the event.',
    },
    over: { title: 'This event is over', text: 'Thank you to everyone who helped.' },
  },

  problems: {
    unknownLink: {
      title: "We couldn't find this page",
      text: 'The link may be cut short or out of date. Use the newest one that you were sent, or ask the organizers.',
    },
    tooBusy: {
      title: 'Lots of people are signing up',
      text: `Your network has sent more than ${countOf(LIMITS.publicPosts.max, 'form')} in ${LIMITS.publicPosts.minutes} minutes. Nothing was changed. Please go back and try again in a few minutes.`,
    },
    unreadable: {
      title: "We couldn't read that",
      text: 'Nothing was changed. Please go back, shorten anything long, and try again.',
    },
    broken: { title: 'Something went wrong on our side', text: 'Please go back and try again in a minute.' },
  },

  form: {
    title: 'Your details',
    name: 'Name',
    email: 'Email',
    phone: 'Phone (optional)',
    comment: 'Comment (optional)',
    places: 'How many of you are coming?',
    submit: 'Sign up',
  },

  faults: {
    summary: 'Nothing is booked yet',
    lookBelow: 'Please check the messages below.',
    noSpot: 'Pick at least one spot.',
    unknownSpot: 'A spot that you picked is no longer offered. Please pick again.',
    name: 'Enter your name.',
    email: 'Enter an email address like name@example.org.',
    places: `Choose from 1 to ${LIMITS.partySize} people.`,
    tooLong: (max: number) => `Use at most ${countOf(max, 'character')}.`,
    unreadable: 'This holds a hidden character. Please retype it.',
  },

  refusals: {
    spot_full: {
      title: (left: number) =>
        ['This spot just filled up', 'Only one place is left in this spot'][left] ??
        `Only ${left} places are left in this spot`,
      next: 'Nothing is booked yet. Pick another time, or sign up for the rest.',
    },
    spot_started: {
      title: () => 'This spot has already started',
      next: 'Nothing is booked yet. Pick a later time, or sign up for the rest.',
    },
    already_signed_up: {
      title: () => 'This address is already signed up',
      next: 'Nothing new was booked, because this address already has a spot that you picked. If you tapped twice, you are all set.',
    },
    signups_closed: { title: () => 'Signups are closed.', next: 'Nothing new was booked.' },
    too_many_places: {
      title: () => `One email address can take at most ${LIMITS.placesPerAddress} places in an event`,
      next: 'Nothing new was booked. Pick fewer spots, or ask the organizers to add you.',
    },
    shift_gone: { title: () => 'This shift is cancelled or over', next: 'Nothing was changed.' },
    correction_closed: {
      title: () => "The address can't be changed from here any more",
      next: 'Nothing was changed.',
    },
    too_many_emails: {
      title: () => "We've sent this address a lot of email",
      next: 'Nothing was changed. Please try again in an hour.',
    },
  },

  lookup: {
    prompt: 'Already signed up?',
    address: 'The address that you used',
    submit: 'Email me my signups',
    sentTitle: 'Check your email',
    sent: (email: string) =>
      `If ${email} is signed up for this event, its shifts and links are on their way.`,
  },

  shift: {
    change: 'Change',
    cancel: 'Cancel',
    cancelled: 'Cancelled',
    over: 'Over',
    party: (name: string, places: number) => (places > 1 ? `For ${name} (${places} people)` : `For ${name}`),
  },

  mine: {
    title: 'Your signups',
    signedUp: (name: string) => `You're signed up, ${name}`,
    noneLeft: 'You have no shifts left',
    addToCalendar: 'Add to my calendar',
    onItsWayTo: 'Your confirmation is on its way to',
    writingTo: 'We write to you at',
    reminderOn: (day: string) => `We'll remind you on ${day}.`,
    fixAddress: 'Wrong address? Fix it',
    rightAddress: 'The right address',
    sendThere: 'Send my confirmation there',
    addressKept: 'Nothing was changed. The organizers can correct the address for you.',
    seeOpenSpots: 'See the open spots',
    back: 'Back to my signups',
  },

  swap: {
    title: 'Change your shift',
    pick: 'Swap it for',
    submit: 'Swap my shift',
    kept: 'You still have your shift.',
    nothingOpen: 'No other spot is open just now.',
    done: 'Your shift is changed',
  },

  cancel: {
    title: 'Cancel this shift?',
    submit: 'Cancel this shift',
    keep: 'Keep my shift',
    tooLate: 'This shift is over',
    done: 'Your signup is cancelled',
    thanks: "You've been removed from this shift. Thanks for letting us know.",
  },

  emails: {
    footer: (group: string, contact: string) =>
      `You get this because you signed up to help ${group}. Questions? Reply to reach ${contact}.`,
    confirmation: {
      subject: "You're signed up",
      thanks: (event: string) => `Thank you for helping with ${event}!`,
    },
    reminder: {
      subject: 'Reminder',
      heading: (day: string) => `See you on ${day}`,
      intro: (event: string) =>
        `You're helping with ${event}. If you can't come, please cancel so that someone else can.`,
    },
    change: {
      subject: 'Changed',
      heading: (event: string) => `A change for ${event}`,
      intro: "You're still signed up. If this no longer suits you, change or cancel below.",
      before: 'Was',
      after: 'Now',
      eventTime: "The event's date and time",
      place: 'Place',
      noPlace: 'To be announced',
      yourShift: 'Your shift',
      yourShiftAt: (job: string) => `Your shift: ${job}`,
    },
    cancellation: {
      shiftSubject: 'Shift cancelled',
      shiftHeading: 'Your shift is cancelled',
      eventSubject: 'Event cancelled',
      eventHeading: (event: string) => `${event} is cancelled`,
      because: {
        volunteer: (event: string) => `You cancelled this shift at ${event}. Thanks for letting us know.`,
        organizer: (event: string) => `The organizers of ${event} took you off this shift.`,
        spotDeleted: (event: string) => `This shift at ${event} is no longer needed. Thank you for offering!`,
        eventDeleted: (event: string) =>
          `${event} won't take place, so there is no need to come. Thank you for offering!`,
      },
    },
    mySignups: (event: string) => `Here is what this address has signed up for at ${event}.`,
  },
};

export type Catalog = typeof en;
