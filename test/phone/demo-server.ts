// A server with the demo group, in a process of its own, since Jest's sandbox can't load it.
import { seedDemoOnce, TEST_LOGINS } from '../../dev/demo/seed';
import { issueToken } from '../../server/src/auth/tokens';
import { systemClock } from '../../server/src/time/clock';
import { startBunting } from '../support/bunting';

const bunting = await startBunting({ clock: systemClock });
await bunting.app.transact(seedDemoOnce);

const questions = {
  async signIn(role) {
    const { email } = TEST_LOGINS.find((login) => login.role === role);
    return { email, token: await bunting.app.transact((work) => issueToken(work, email)) };
  },
  mailTo: async (address) => (await bunting.mailTo(address)).map(({ subject, text }) => ({ subject, text })),
};

process.on('message', async ([question, argument]) => process.send(await questions[question](argument)));
process.on('disconnect', () => bunting.stop());
process.send(bunting.url);
