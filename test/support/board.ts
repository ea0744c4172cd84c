// A group to test with. Only its tokens are made directly; everything else goes through the API.
import { issueToken } from '../../server/src/auth/tokens';
import { foundGroup } from '../../server/src/workflows/getting-in/sign-in';
import { ZONE } from './bunting';
import { clientOf } from './client';

export const CARNIVAL = {
  title: 'Fall Carnival',
  startsLocal: '2027-10-30T14:00',
  endsLocal: '2027-10-30T18:00',
  location: 'Blacktop',
};

const RING_TOSS = {
  title: 'Ring toss',
  startsLocal: '2027-10-30T14:00',
  endsLocal: '2027-10-30T15:00',
  needed: 2,
};

/** Maple Grove PTO, with Priya as admin, Jordan as editor and Alex as viewer. Each is also an API client. */
export async function createBoard(
  bunting,
  { name = 'Maple Grove PTO', timezone = ZONE, domain = 'example.org' } = {},
) {
  const { org, member: founder } = await bunting.app.transact((work) =>
    foundGroup(work, `priya@${domain}`, { name, timezone, currency: 'USD', adminName: 'Priya Nair' }),
  );
  const path = `/orgs/${org.id}`;

  async function signedIn(member) {
    const token = await bunting.app.transact((work) => issueToken(work, member.email));
    const client = clientOf(bunting.url, token);
    await client.get(`${path}/members`);
    return { ...member, ...client, token };
  }

  const admin = await signedIn(founder);
  const addMember = async (invitation) => signedIn(await admin.post(`${path}/members`, invitation));
  const editor = await addMember({ name: 'Jordan Miles', email: `jordan@${domain}`, role: 'editor' });
  const viewer = await addMember({ name: 'Alex Rivera', email: `alex@${domain}`, role: 'viewer' });

  /** Made by the editor, with shortcuts for filling it. */
  async function addEvent(fields = {}) {
    const event = await editor.post(`${path}/events`, { ...CARNIVAL, ...fields });
    const eventPath = `/events/${event.id}`;
    const publicPath = `/public/${event.signupSlug}`;
    const trySignUp = (email, spots, details = {}) =>
      bunting.visitor.send('POST', `${publicPath}/signups`, {
        name: 'Pat Lee',
        email,
        spotIds: [spots].flat().map(({ id }) => id),
        ...details,
      });

    return {
      ...event,
      path: eventPath,
      publicPath,
      list: (what) => editor.get(`${eventPath}/${what}`),
      addArea: (areaName, more = {}) => editor.post(`${eventPath}/areas`, { name: areaName, ...more }),
      addTask: (task = {}) => editor.post(`${eventPath}/tasks`, { title: 'Buy plates', ...task }),
      addSpot: (spot = {}) => editor.post(`${eventPath}/spots`, { ...RING_TOSS, ...spot }),
      trySignUp,
      /** Gives the first shift's signup, with its private token. */
      async signUp(email, spots, details?) {
        const { status, body, text } = await trySignUp(email, spots, details);
        if (status !== 201) throw new Error(`The signup was refused: ${text}`);
        // Or a test that moves the clock next could let the confirmation expire.
        await bunting.deliverMail?.();
        return { ...body.signups[0], token: body.manageUrl.split('/').pop() };
      },
    };
  }

  return { org, path, admin, editor, viewer, addMember, addEvent };
}

export function createOtherBoard(bunting) {
  return createBoard(bunting, { name: 'Oak Hill Boosters', domain: 'oak.example.org' });
}
