import { getPaceSecPerKm, MARATHON_M, SEC_PER_HOUR } from '../../lib/units';
import { startApiStandIn } from '../../test/apiStandIn';
import { buildProfileRace, buildRaceDetail } from '../../test/fixtures/api';
import { buildCourse } from '../../test/fixtures/courses';
import { buildMessage, buildShare } from '../../test/fixtures/live';
import { launchApp } from '../../test/launchApp';
import { LONG_TEST_TIMEOUT_MS } from '../../test/longTimeout';
import { deliverMessages } from '../../test/sharedRun';
import { startRace } from '../../test/startRun';

const DURATION_SEC = 4 * SEC_PER_HOUR;
const MESSAGE_COUNT = 100;
const MAX_PACKET_PAYLOAD_BYTES = 1300;
/** IPv6, TCP with timestamps, and one TLS record. */
const PACKET_OVERHEAD_BYTES = 40 + 32 + 22;

jest.setTimeout(LONG_TEST_TIMEOUT_MS);

it('sends under 4 MB in a shared four-hour marathon with heart rate and 100 messages', async () => {
  const detail = buildRaceDetail(buildCourse({ distanceM: MARATHON_M }));
  const server = await startApiStandIn({
    races: [detail],
    profileRaces: [buildProfileRace(detail.race)],
    shares: [buildShare({ raceId: detail.race.id })],
    // The length of a real token, since every request carries one.
    accessToken: 'x'.repeat(300),
  });
  let sentBytes = 0;
  server.httpServer.on('connection', (connection) =>
    connection.on('data', ({ length }) => {
      sentBytes += length + Math.ceil(length / MAX_PACKET_PAYLOAD_BYTES) * PACKET_OVERHEAD_BYTES;
    }),
  );
  const paceSecPerKm = getPaceSecPerKm(MARATHON_M, DURATION_SEC);
  const app = await launchApp({
    server,
    simulatorState: { paceSecPerKm, gps: 'good', heartRateBpm: 155 },
  });

  await startRace(app, DURATION_SEC);
  for (let index = 0; index < MESSAGE_COUNT; index++) {
    await app.simulator.advanceToDistance((index * MARATHON_M) / MESSAGE_COUNT);
    await deliverMessages(app, [buildMessage()]);
  }
  await app.simulator.advanceToDistance(Infinity);
  await app.getAccount().syncAccount();

  expect(server.data.runs).toMatchObject([{ state: 'finished' }]);
  expect(server.sockets.getPayloads('sample').length).toBeGreaterThan(7100);
  expect(sentBytes).toBeLessThan(4_000_000);
});
