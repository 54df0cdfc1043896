import { captureScreen } from './capture';
import { setFontScale } from './fontScale';
import { ApiUser } from '../support/api';
import { test } from '../support/app';
import { listSampleVisits, visitRoute } from '../support/routes';
import {
  createSingleCurrencyUser,
  createStressUser,
  createUserWithoutRate,
  signInDemoUser,
} from '../support/sampleUsers';

const SCENARIOS = [
  { name: 'demo', getUser: signInDemoUser },
  { name: 'empty', getUser: () => ApiUser.create('EUR', 'INR') },
  { name: 'single-currency', getUser: createSingleCurrencyUser },
  { name: 'no-rate', getUser: createUserWithoutRate },
  { name: 'stress', getUser: createStressUser },
  { name: 'large-text', getUser: signInDemoUser, fontScale: 2 },
];

const routePattern = new RegExp(process.env.SCREENSHOT_ROUTES ?? '');

for (const { name, getUser, fontScale = 1 } of SCENARIOS) {
  test(`routes: ${name}`, async ({ app, page }) => {
    const user = await getUser();
    await setFontScale(page, fontScale);
    await app.open(user);

    for (const visit of await listSampleVisits(app, user)) {
      if (!routePattern.test(visit.label)) continue;
      await visitRoute(app, visit);
      await captureScreen(app, `${name}/${visit.label}`);
    }
  });
}
