// One record of every kind, made through the API. It all lies in the past, so it reads the same on any later day.
import { writePdf } from '../../../dev/demo/papers';
import { createBoard } from '../../support/board';
import { drawSquare, uploadOf } from '../support/placeholders';

const WHEN = { startsLocal: '2024-10-26T14:00', endsLocal: '2024-10-26T18:00' };

async function addGroupLists({ admin, viewer, path }) {
  await admin.post(`${path}/members`, { name: 'Dana Cho', email: 'dana@example.org', role: 'editor' });
  const gone = await admin.post(`${path}/members`, {
    name: 'Lee Park',
    email: 'lee@example.org',
    role: 'viewer',
  });
  await admin.delete(`${path}/members/${gone.id}`);
  await viewer.patch(`${path}/notification-settings`, { email: false });

  for (const item of [
    { kind: 'board_meeting', title: 'October meeting', date: '2024-10-08', time: '19:00' },
    { kind: 'school_date', title: 'Picture day', date: '2024-10-15' },
    { kind: 'deadline', title: 'Permit due', date: '2024-10-18' },
  ])
    await admin.post(`${path}/calendar-items`, item);
  await admin.post(`${path}/contacts`, { kind: 'vendor', name: 'Sam Ortiz', company: 'Bounce Co.' });
  await admin.post(`${path}/contacts`, {
    kind: 'donor',
    name: "Maeve O'Brien",
    notes: 'Prizes 🎈\nAsk in May',
  });
}

async function addPlan({ viewer }, event) {
  const area = await event.addArea('Food', { leadId: viewer.id });
  await event.addTask({ title: 'Buy plates', areaId: area.id, assigneeId: viewer.id, dueDate: '2024-10-25' });
  await event.addTask({ title: 'Book the gym', status: 'done', notes: 'Ask the office' });
}

async function addMoneyAndFiles({ editor, viewer }, { path }) {
  const upload = (...file) => editor.post(`${path}/files`, uploadOf(...file));
  await editor.post(`${path}/files`, { kind: 'note', name: 'Ideas', noteText: 'More shade next year' });
  await upload('contract', writePdf(['Bounce house rental']).bytes, 'rental.pdf');
  await upload('flyer', await drawSquare('png'), 'flyer.png');
  await upload('photo', await drawSquare('jpeg'), 'booth.jpg');
  const receipt = await upload('receipt', await drawSquare('jpeg'), 'deposit.jpg');

  const deposit = {
    description: 'Deposit',
    amountCents: 10_000,
    paidBy: editor.id,
    receiptFileId: receipt.id,
  };
  await editor.post(`${path}/expenses`, deposit);
  const shopping = `${path}/shopping-items`;
  await editor.post(shopping, { name: 'Plates', store: 'Costco', estCostCents: 8_000, buyerId: viewer.id });
  await editor.post(shopping, { name: 'Ice', estCostCents: 1_500, bought: true, actualCostCents: 2_000 });
}

async function addVolunteers(bunting, { editor }, event) {
  const spot = await event.addSpot({ ...WHEN, needed: 5 });
  bunting.inbox.answers.recipient['typo@example.org'] = '550 5.1.1 No such user';
  await event.signUp('typo@example.org', spot, { name: 'Robin Shah' });
  const dropOut = await event.signUp('kim@example.org', spot, { name: 'Kim Tran' });
  await bunting.visitor.post(`/cancel/${dropOut.token}`);
  const details = {
    name: 'José Núñez',
    phone: '555-0100',
    comment: 'With my son',
    places: 2,
    language: 'es',
  };
  const volunteer = await event.signUp('jose@example.org', spot, details);

  await editor.patch(event.path, { location: 'Gym' });
  await editor.post(`${event.path}/announcements`, { subject: 'Rain plan', body: 'We are in the gym.' });
  await bunting.deliverMail();
  return volunteer;
}

/** Leaves emails that are expired, withdrawn, about to be withdrawn, and waiting. */
async function addUnsentMail({ inbox, visitor, clock, deliverMail }, event) {
  async function askTwiceForCode() {
    await visitor.post('/auth/code', { email: 'dana@example.org' });
    await deliverMail();
    await visitor.post('/auth/code', { email: 'dana@example.org' });
  }
  inbox.goDown();
  await askTwiceForCode();
  await deliverMail();
  clock.addSeconds(30 * 60);
  await deliverMail();
  await askTwiceForCode();

  const group = { name: 'Elm PTA', timezone: 'America/Chicago', currency: 'USD', adminName: 'Noor Aziz' };
  await visitor.post('/orgs', { ...group, email: 'noor@example.org' });
  await event.signUp('pat@example.org', await event.list('spots'));
}

/** Gives the secrets that people would have kept outside the server. */
export async function addEveryKindOfRecord(bunting) {
  bunting.clock.set('2024-10-01T12:00');
  const board = await createBoard(bunting);
  const event = await board.addEvent({
    ...WHEN,
    description: 'Games for all ages',
    budgetTotalCents: 50_000,
  });
  await addGroupLists(board);
  await addPlan(board, event);
  await addMoneyAndFiles(board, event);
  const volunteer = await addVolunteers(bunting, board, event);
  await board.editor.post(`${event.path}/repeat`, { date: '2024-12-07', title: 'Winter Carnival' });

  bunting.clock.set('2024-10-25T09:00');
  await bunting.sweep();
  await bunting.deliverMail();
  await addUnsentMail(bunting, event);
  return { adminToken: board.admin.token, viewerToken: board.viewer.token, volunteerToken: volunteer.token };
}
