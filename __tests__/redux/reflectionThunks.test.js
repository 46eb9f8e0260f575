import { getDrafts, writeDraft } from '../../src/redux/thunks/draftThunks';
import { saveReflection } from '../../src/redux/thunks/reflectionThunks';
import { forEachWriteNumber } from '../../test/memoryStorage';
import { launchStoreWithJourney, readJourneys, restartStore } from './storeHelpers';

const FULL_TEXT = 'a'.repeat(2000);

function createDraft({ journeyId }, text, originalText = '') {
  return { journeyId, reflectionId: 'first', moveId: null, originalText, text };
}

async function readTexts(app) {
  const [{ reflections }] = await readJourneys(app);
  return reflections.map(({ text }) => text);
}

test('saves a draft exactly once when the save is interrupted at any write', async () => {
  await forEachWriteNumber(async (from) => {
    const app = await launchStoreWithJourney();
    const draft = createDraft(app, 'Half a thought');
    await app.dispatch(writeDraft('reflection:first', draft));
    app.storage.failWrites({ from });
    await Promise.allSettled([app.dispatch(saveReflection(draft))]);

    const restartedApp = await restartStore(app);

    expect(await readTexts(restartedApp)).toEqual(['Half a thought']);
    expect(restartedApp.dispatch(getDrafts())).toEqual({});
    return app.storage;
  });
});

test('recovers a draft that follows the draft of an undecodable journey', async () => {
  const app = await launchStoreWithJourney();
  app.storage.entries.set(`journal:${app.getState().account.journalId}:journey:corrupt`, '{');
  await app.dispatch(
    writeDraft('reflection:other', { journeyId: 'corrupt', reflectionId: 'other' }),
  );
  await app.dispatch(writeDraft('reflection:first', createDraft(app, 'Recovered')));

  expect(await readTexts(await restartStore(app))).toEqual(['Recovered']);
});

test('stores text over the limit once when it is saved twice', async () => {
  const app = await launchStoreWithJourney();
  const draft = createDraft(app, `${FULL_TEXT} overflow`);

  await Promise.all([1, 2].map(() => app.dispatch(saveReflection(draft))));

  expect(await readTexts(app)).toEqual([FULL_TEXT, 'overflow']);
});

test('keeps both texts when the reflection changed while the editor was open', async () => {
  const app = await launchStoreWithJourney();
  await app.dispatch(saveReflection(createDraft(app, 'Downloaded edit')));

  await app.dispatch(saveReflection(createDraft(app, 'Local edit', 'Original')));

  expect(await readTexts(app)).toEqual(['Downloaded edit', 'Local edit']);
});

test('keeps words apart that are separated by any kind of line break', async () => {
  const app = await launchStoreWithJourney();

  await app.dispatch(saveReflection(createDraft(app, 'one\r\ntwo\rthree\vfour\u0000')));

  expect(await readTexts(app)).toEqual(['one\ntwo\nthree\nfour']);
});
