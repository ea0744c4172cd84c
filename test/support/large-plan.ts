const AREAS = ['Food', 'Activities', 'Setup', 'Publicity'];
const CHORES = [
  'Order supplies',
  'Call the vendor',
  'Draw the signs',
  'Ask the office for the keys to the gym and the storage shed',
  'Count the tickets',
];
const NOTES = 'Last year this took a week.\nAsk Ms. Alvarez first, and keep the receipt for the treasurer.';

/** Fills an event with 60 tasks in four areas, and a little of everything else that a printed plan shows. */
export async function fillWithSixtyTasks(board, event) {
  const people = [board.admin, board.editor, board.viewer, undefined];
  const areas = [];
  for (const name of AREAS) areas.push(await event.addArea(name, { leadId: people[areas.length]?.id }));
  for (let number = 1; number <= 60; number++) {
    await event.addTask({
      title: `${CHORES[number % CHORES.length]} (${number})`,
      notes: number % 7 === 0 ? NOTES : '',
      areaId: areas[Math.floor((number - 1) / 14)]?.id,
      assigneeId: people[number % people.length]?.id,
      dueDate: number % 11 === 0 ? '2027-09-28' : `2027-10-${10 + (number % 20)}`,
      status: number % 3 === 0 ? 'done' : 'todo',
    });
  }

  const spot = await event.addSpot({ needed: 4 });
  await event.signUp('ana@example.org', spot, { name: 'Ana Muñoz', phone: '555 0141', places: 2 });
  await event.signUp('ben@example.org', spot, { name: 'Ben Okafor' });

  const add = (list, record) => board.editor.post(`${event.path}/${list}`, record);
  await add('shopping-items', {
    store: 'Costco',
    name: 'Paper plates',
    quantity: '300',
    estCostCents: 8000,
    buyerId: board.viewer.id,
  });
  await add('expenses', { description: 'Bounce house deposit', amountCents: 12_000, paidBy: board.admin.id });
  await board.editor.patch(event.path, {
    budgetTotalCents: 50_000,
    description: 'Games, food and a cake walk.',
  });
}
