import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  formatShareCode,
  generateShareCode,
  parseShareCode,
} from '../../src/modules/live/share-code.js';
import { startTestServer } from '../support/server.js';
import {
  createRace,
  createRunner,
  createSpectator,
  createViewer,
  createWatchedRace,
  startWatchedRun,
} from './support.js';

const server = await startTestServer();

describe('a share code', () => {
  it('has 10 characters from an alphabet of 32', () => {
    const codes = Array.from({ length: 500 }, generateShareCode);
    expect(new Set(codes.map((code) => code.length))).toEqual(new Set([10]));
    expect(new Set(codes.join('')).size).toBe(32);
  });

  it.each(['7kq4m-x92t0', ' 7KQ4M X92T0\n', '7KQ4M–X92TO', '７ＫＱ４Ｍ\u00a0X92T0\u200b'])(
    'is read from %j',
    (text) => {
      expect(parseShareCode(text)).toBe('7KQ4MX92T0');
    },
  );

  it('is accepted by watch as it is displayed, in lowercase', async () => {
    const { code } = await createRunner(server);
    const spectator = await createSpectator(server, formatShareCode(code).toLowerCase());
    expect(spectator.snapshot.code).toBe(code);
  });

  it.each([generateShareCode(), 'short'])('is not found when it is wrong (%#)', async (code) => {
    const viewer = await createViewer(server);
    expect(await viewer.requestError('watch', { code })).toMatchObject({ code: 'not_found' });
  });

  it('is rate limited after 20 guesses, also when the next one is right', async () => {
    const { code } = await createRunner(server);
    const viewer = await createViewer(server);
    for (let index = 0; index < 20; index++)
      await viewer.requestError('watch', { code: generateShareCode() });
    expect((await viewer.api.put(`/follows/${code}`)).status).toBe(429);
  });

  it('is replaced once when a revocation is retried', async () => {
    const runner = await createRunner(server);
    const { code } = await runner.revokeCode();
    expect(code).not.toBe(runner.code);
    expect(await runner.revokeCode()).toMatchObject({ code });
  });
});

describe('a share', () => {
  it('is off, with no Squad answer, until the runner turns it on', async () => {
    const user = await createViewer(server);
    await user.request('run:join', {
      runId: randomUUID(),
      raceId: await createRace(server),
      cursor: 0,
    });
    expect((await user.api.get('/shares')).body).toMatchObject([
      { isSharing: false, isInSquad: null },
    ]);
  });

  it('keeps its code and Squad answer when it is turned off and on', async () => {
    const runner = await createRunner(server, {
      raceId: await createRace(server),
      isInSquad: true,
    });
    await runner.saveShare({ isSharing: false });
    expect(await runner.saveShare({ isSharing: true })).toMatchObject({
      code: runner.code,
      url: `${server.url}/live/${runner.code}`,
      isInSquad: true,
    });
  });

  it("cannot be made for another user's private race", async () => {
    const [owner, user] = [await server.signUp(), await server.signUp()];
    const raceId = await createRace(server, owner.id);
    expect((await user.api.put('/shares').send({ raceId, isSharing: true })).status).toBe(404);
  });

  it('lists its followers', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const [share] = (await runner.api.get('/shares')).body;
    expect(share.followers).toEqual([{ id: spectator.id, displayName: 'Supporter' }]);
  });

  it('gives its code to the linked run', async () => {
    const { runner } = await startWatchedRun(server);
    expect((await runner.api.get(`/runs/${runner.runId}`)).body.shareCode).toBe(runner.code);
  });
});

describe('following', () => {
  it('lists several runners, newest first', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const other = await createRunner(server);
    await spectator.api.put(`/follows/${other.code}`).expect(200);
    expect((await spectator.api.get('/follows')).body).toMatchObject([
      { code: other.code, state: 'waiting' },
      { code: runner.code, state: 'running' },
    ]);
  });

  it("shows the runner's wave, bib and goal before the race", async () => {
    const { runner, spectator } = await createWatchedRace(server);
    const waveStartsAt = '2030-04-15T14:25:00.000Z';
    await runner.api
      .post('/profile/races')
      .send({ raceId: runner.raceId, bib: '18204', goalTimeSec: 13_500, waveStartsAt });
    expect((await spectator.api.get('/follows')).body).toMatchObject([
      {
        state: 'waiting',
        bib: '18204',
        goalTimeSec: 13_500,
        race: { name: 'Test Marathon', startsAt: waveStartsAt },
      },
    ]);
  });

  it('gives access to the course of a private race', async () => {
    const owner = await server.signUp();
    const raceId = await createRace(server, owner.id);
    const { code } = (await owner.api.put('/shares').send({ raceId, isSharing: true })).body;
    const spectator = await createSpectator(server, code);
    expect((await spectator.api.get(`/follows/${code}/course`)).body).toMatchObject({ raceId });
  });

  it('gives no access to the course after sharing ends', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await runner.saveShare({ isSharing: false });
    expect((await spectator.api.get(`/follows/${runner.code}/course`)).status).toBe(404);
  });
});

describe('a supporter spot', () => {
  it('reaches the connected runner and the offline inbox', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await spectator.api.put(`/follows/${runner.code}/spot`).send({ distM: 27_800 }).expect(200);
    const spots = [{ supporterId: spectator.id, supporterName: 'Supporter', distM: 27_800 }];
    expect(await runner.readEvents('run:status')).toMatchObject([{ spots }]);
    expect((await runner.api.get(`/races/${runner.raceId}/inbox`)).body.spots).toEqual(spots);
  });

  it('is refused beyond the finish', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    const response = await spectator.api
      .put(`/follows/${runner.code}/spot`)
      .send({ distM: 50_000 });
    expect(response.body.error.code).toBe('outside_course');
  });
});

describe('the share page', () => {
  it('shows the code and opens the app, without a sign-in', async () => {
    const { text } = await server.api.get('/live/7kq4m-x92td').expect(200);
    expect(text).toContain('7KQ4M-X92TD');
    expect(text).toContain('href="milecall://live/7KQ4MX92TD"');
  });

  it('is the same for a running and an unknown code', async () => {
    const { runner } = await startWatchedRun(server);
    await runner.sendSample();
    async function readPageWithoutCode(code: string) {
      const { text } = await server.api.get(`/live/${code}`);
      return text.replace(code, '').replace(formatShareCode(code), '');
    }
    expect(await readPageWithoutCode(runner.code)).toBe(
      await readPageWithoutCode(generateShareCode()),
    );
  });

  it('does not repeat text that is not a code', async () => {
    const { text } = await server.api.get(`/live/${encodeURIComponent('<b>7KQ4M')}`);
    expect(text).toContain('This link is incomplete');
    expect(text).not.toContain('7KQ4M');
  });
});
