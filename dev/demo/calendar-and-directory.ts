import type { NewCalendarItem, NewContact } from '@bunting/core';
import { createCalendarItem } from '../../server/src/calendar/items';
import { createContact } from '../../server/src/directory/contacts';
import type { Demo } from './demo';

const DATES: [fromToday: number, kind: NewCalendarItem['kind'], title: string, time?: string][] = [
  [-24, 'board_meeting', 'Monthly board meeting', '19:00'],
  [0, 'deadline', 'Carnival insurance form due', '16:00'],
  [4, 'board_meeting', 'Monthly board meeting', '19:00'],
  [6, 'school_date', 'Picture day'],
  [14, 'school_date', 'Early dismissal', '12:30'],
  [20, 'deadline', 'Teacher grant requests close'],
  [32, 'board_meeting', 'Monthly board meeting', '19:00'],
];

const CONTACTS: NewContact[] = [
  {
    kind: 'vendor',
    name: 'Gina Romano',
    company: 'Romano’s Pizza',
    phone: '(555) 010-0123',
    email: 'gina@pizza.example.com',
    notes: 'School price is $9 a pie. Order two days ahead.',
  },
  {
    kind: 'vendor',
    name: 'Terrence Hill',
    company: 'Jump Around Rentals',
    phone: '(555) 010-0188',
    notes: 'Needs our insurance certificate, and an outlet within 50 feet.',
  },
  { kind: 'vendor', name: 'Marco Diaz', company: 'DJ Marco', email: 'marco@dj.example.com' },
  {
    kind: 'donor',
    name: 'Amy Chen',
    company: 'Maple Grove Dental',
    phone: '(555) 010-0150',
    email: 'amy@dental.example.com',
    notes: 'Paid for the fun run medals. Send a photo with the thank-you card.',
  },
  { kind: 'donor', name: 'Walt Brenner', company: 'Brenner Hardware', phone: '(555) 010-0134' },
];

export async function seedCalendarAndDirectory(demo: Demo): Promise<void> {
  const { work, board } = demo;
  const { org } = board.priya;
  for (const [fromToday, kind, title, time] of DATES)
    await createCalendarItem(work, org.id, { kind, title, date: demo.day(fromToday), time });
  for (const contact of CONTACTS) await createContact(work, org.id, contact);
}
