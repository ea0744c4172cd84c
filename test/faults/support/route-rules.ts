// Every route, who may call it, and a valid call. It is stated here and not read from the server,
// so that a new route fails the tests until someone has decided on its rule.
import { FAR_AHEAD } from '../../support/production';
import { idOf, newAddress, newNumber, receiptUpload } from './placeholders';

const ADMINS = ['admin'];
const EDITORS = ['editor', ...ADMINS];
const MEMBERS = ['viewer', ...EDITORS];
const SIGNED_IN = ["another organization's admin", 'a removed member who is on another board', ...MEMBERS];
export const ANYONE = ['nobody', 'a removed member', ...SIGNED_IN];

const [memberId, areaId, spotId] = ['members', 'areas', 'spots'].map((list) => idOf(list));
const contactId = idOf('members', (stage) => stage.board.editor);
const anotherSpotId = idOf('spots', (stage) => stage.record('other-spots'));

const GROUP = { name: 'Elm PTA', timezone: 'America/Chicago', currency: 'USD', adminName: 'Kim' };
const EVENT = { title: 'Fall Carnival', ...FAR_AHEAD, location: 'Blacktop', budgetTotalCents: 50_000 };
const EVENT_CHANGES = { ...EVENT, location: 'Gym', contactId };
const AREA = { name: () => `Area ${newNumber()}`, leadId: memberId };
const TASK = { title: 'Buy plates', areaId, assigneeId: memberId, dueDate: '2098-10-01' };
const SPOT = { title: 'Ring toss', ...FAR_AHEAD, needed: 100, areaId };
const VOLUNTEER = { name: 'Pat Lee', email: newAddress, phone: '555-0100' };
const ITEM = { name: 'Plates', store: 'Costco', estCostCents: 800, buyerId: memberId };
const EXPENSE = { description: 'Deposit', amountCents: 1200, paidBy: memberId, receiptFileId: idOf('files') };
const MEETING = { kind: 'board_meeting', title: 'October meeting', date: '2098-10-07', time: '19:00' };
const CONTACT = { kind: 'vendor', name: 'Sam Ortiz', company: 'Bounce Co.' };

const codeEntry = (stage) => stage.record('codes');

/** The callers who get through, and the body that they send. Records are nobody's own. */
export const ROUTE_RULES = {
  'GET /health': [ANYONE],
  'GET /': [ANYONE],
  'GET /app': [ANYONE],
  'GET /app/*': [ANYONE],

  'GET /group-options': [ANYONE],
  'POST /orgs': [ANYONE, { ...GROUP, email: newAddress }],
  'POST /auth/code': [ANYONE, { email: async (stage) => (await stage.record('members')).email }],
  'POST /auth/verify': [ANYONE, codeEntry],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /orgs': [SIGNED_IN],

  'PATCH /orgs/:orgId': [ADMINS, { name: 'Maple Grove PTO' }],
  'GET /orgs/:orgId/members': [MEMBERS],
  'POST /orgs/:orgId/members': [ADMINS, { name: 'Dana Cho', email: newAddress, role: 'editor' }],
  'POST /orgs/:orgId/members/:itemId/resend': [ADMINS],
  'PATCH /orgs/:orgId/members/:itemId': [ADMINS, { role: 'admin' }],
  'DELETE /orgs/:orgId/members/:itemId': [ADMINS],

  'GET /orgs/:orgId/events': [MEMBERS],
  'POST /orgs/:orgId/events': [EDITORS, { ...EVENT, contactId }],
  'GET /events/:eventId': [MEMBERS],
  'PATCH /events/:eventId': [EDITORS, EVENT_CHANGES],
  'POST /events/:eventId/edit-preview': [EDITORS, { location: 'Gym' }],
  'POST /events/:eventId/replace-link': [EDITORS],
  'POST /events/:eventId/repeat': [EDITORS, { date: '2099-10-30' }],
  'GET /events/:eventId/deletion-preview': [EDITORS],
  'DELETE /events/:eventId': [EDITORS],
  'GET /events/:eventId/plan': [MEMBERS],
  'GET /events/:eventId/event.ics': [MEMBERS],

  'GET /events/:eventId/areas': [MEMBERS],
  'POST /events/:eventId/areas': [EDITORS, AREA],
  'POST /events/:eventId/areas/reorder': [EDITORS, { ids: [areaId] }],
  'PATCH /events/:eventId/areas/:itemId': [EDITORS, AREA],
  'DELETE /events/:eventId/areas/:itemId': [EDITORS],

  'GET /events/:eventId/tasks': [MEMBERS],
  'POST /events/:eventId/tasks': [EDITORS, TASK],
  'POST /events/:eventId/tasks/paste': [EDITORS, { text: 'Food:\nBuy plates' }],
  'PATCH /events/:eventId/tasks/:itemId': [EDITORS, TASK],
  'PATCH /events/:eventId/tasks': [EDITORS, { ids: [idOf('tasks')], changes: TASK }],
  'DELETE /events/:eventId/tasks/:itemId': [EDITORS],
  'POST /events/:eventId/tasks/delete': [EDITORS, { ids: [idOf('tasks')] }],

  'GET /events/:eventId/spots': [MEMBERS],
  'POST /events/:eventId/spots': [EDITORS, SPOT],
  'POST /events/:eventId/spots/grid': [EDITORS, { ...SPOT, jobs: ['Tickets'], shiftMinutes: 30 }],
  'PATCH /events/:eventId/spots/:itemId': [EDITORS, SPOT],
  'PATCH /events/:eventId/spots': [EDITORS, { ids: [idOf('spots')], changes: { title: 'Tickets' } }],
  'DELETE /events/:eventId/spots/:itemId': [EDITORS],
  'POST /events/:eventId/spots/delete': [EDITORS, { ids: [idOf('spots')] }],

  'GET /events/:eventId/signups': [MEMBERS],
  'POST /events/:eventId/signups': [EDITORS, { ...VOLUNTEER, spotId }],
  'PATCH /events/:eventId/signups/:itemId': [EDITORS, { ...VOLUNTEER, spotId: anotherSpotId }],
  'POST /events/:eventId/signups/:itemId/resend': [EDITORS],
  'DELETE /events/:eventId/signups/:itemId': [EDITORS],
  'POST /events/:eventId/signups/discard': [EDITORS, { ids: [idOf('signups')] }],
  'GET /orgs/:orgId/mail-health': [EDITORS],
  'GET /events/:eventId/announcements': [MEMBERS],
  'POST /events/:eventId/announcements': [
    EDITORS,
    { subject: 'Rain plan', body: async (stage) => `Thank you, ${(await stage.record('signups')).name}!` },
  ],
  'GET /events/:eventId/qr-code': [MEMBERS],
  'GET /events/:eventId/flyer': [MEMBERS],
  'GET /events/:eventId/sign-in-sheet': [MEMBERS],
  'GET /events/:eventId/roster.csv': [MEMBERS],

  'GET /public/:slug': [ANYONE],
  'GET /public/:slug/': [ANYONE],
  'POST /public/:slug/signups': [ANYONE, { ...VOLUNTEER, spotIds: [spotId] }],
  'POST /public/:slug/my-signups': [ANYONE, { email: newAddress }],
  'GET /public/:slug/signups': [ANYONE],
  'GET /public/:slug/my-signups': [ANYONE],
  'GET /signups/:token': [ANYONE],
  'GET /signups/:token/calendar.ics': [ANYONE],
  'POST /signups/:token/address': [ANYONE, { email: newAddress }],
  'POST /signups/:token/language': [ANYONE, { language: 'es' }],
  'GET /change/:token': [ANYONE],
  'POST /change/:token': [ANYONE, { spotId: anotherSpotId }],
  'GET /cancel/:token': [ANYONE],
  'POST /cancel/:token': [ANYONE],

  'GET /events/:eventId/shopping-items': [MEMBERS],
  'POST /events/:eventId/shopping-items': [EDITORS, ITEM],
  'PATCH /events/:eventId/shopping-items/:itemId': [EDITORS, ITEM],
  'DELETE /events/:eventId/shopping-items/:itemId': [EDITORS],
  'GET /orgs/:orgId/stores': [MEMBERS],
  'GET /events/:eventId/expenses': [MEMBERS],
  'POST /events/:eventId/expenses': [EDITORS, EXPENSE],
  'PATCH /events/:eventId/expenses/:itemId': [EDITORS, EXPENSE],
  'DELETE /events/:eventId/expenses/:itemId': [EDITORS],

  'GET /files/:fileId': [MEMBERS],
  'GET /files/:fileId/thumbnail': [MEMBERS],
  'GET /events/:eventId/files': [MEMBERS],
  'POST /events/:eventId/files': [EDITORS, receiptUpload],
  'PATCH /events/:eventId/files/:itemId': [EDITORS, { name: 'Costco receipt' }],
  'DELETE /events/:eventId/files/:itemId': [EDITORS],

  'GET /orgs/:orgId/notifications': [MEMBERS],
  'POST /notifications/collect': [SIGNED_IN],
  'POST /orgs/:orgId/notifications/read': [MEMBERS, {}],
  'GET /orgs/:orgId/notification-settings': [MEMBERS],
  'PATCH /orgs/:orgId/notification-settings': [MEMBERS, { due: false }],

  'GET /orgs/:orgId/calendar/:month': [MEMBERS],
  'GET /orgs/:orgId/calendar-items': [MEMBERS],
  'POST /orgs/:orgId/calendar-items': [EDITORS, MEETING],
  'PATCH /orgs/:orgId/calendar-items/:itemId': [EDITORS, MEETING],
  'DELETE /orgs/:orgId/calendar-items/:itemId': [EDITORS],
  'GET /orgs/:orgId/my-stuff': [MEMBERS],

  'GET /orgs/:orgId/contacts': [MEMBERS],
  'POST /orgs/:orgId/contacts': [EDITORS, CONTACT],
  'PATCH /orgs/:orgId/contacts/:itemId': [EDITORS, CONTACT],
  'DELETE /orgs/:orgId/contacts/:itemId': [EDITORS],
};

export const ROUTES = Object.keys(ROUTE_RULES);
export const READING_ROUTES = ROUTES.filter((route) => route.startsWith('GET '));
