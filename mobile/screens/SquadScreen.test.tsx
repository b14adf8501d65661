import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CourseMap } from '../components/map/CourseMap';
import { buildCourse } from '../test/fixtures/courses';
import { buildShare, buildSquadMember } from '../test/fixtures/live';
import { renderApp } from '../test/renderApp';
import { launchWithRace, startRace } from '../test/startRun';

const COURSE = buildCourse();
const NEAR_MEMBER = buildSquadMember({ displayName: 'Runner Near', gapM: 300 });
const FAR_MEMBER = buildSquadMember({ displayName: 'Runner Far', gapM: -1200 });
const UNLOCATED_MEMBER = buildSquadMember({ displayName: 'Runner New', receivedAtMs: null });

async function renderSquad(isInSquad = true) {
  const shares = [buildShare({ raceId: COURSE.raceId, isInSquad })];
  const launchedApp = await launchWithRace(COURSE, {
    data: { shares, squadMembers: [NEAR_MEMBER, FAR_MEMBER, UNLOCATED_MEMBER] },
  });
  await startRace(launchedApp);
  await launchedApp.getAccount().runController.dispatchEvent({ type: 'start' });
  const app = await renderApp(launchedApp);
  fireEvent.press(await screen.findByLabelText('Run options'));
  fireEvent.press(await screen.findByText('Squad'));
  return app;
}

describe('SquadScreen', () => {
  it('shows each gap with its direction', async () => {
    await renderSquad();

    expect(await screen.findByText('300 m ahead')).toBeOnTheScreen();
    expect(screen.getByText('1.2 km behind')).toBeOnTheScreen();
  });

  it('leaves a member without a position off the map', async () => {
    await renderSquad();
    await screen.findByText('No position yet');

    const { markers } = screen.UNSAFE_getByType(CourseMap).props;

    expect(markers).toContainEqual(expect.objectContaining({ id: NEAR_MEMBER.id }));
    expect(markers).not.toContainEqual(expect.objectContaining({ id: UNLOCATED_MEMBER.id }));
  });

  it('confirms a cheer with a haptic', async () => {
    const { platform } = await renderSquad();
    const playPattern = jest.spyOn(platform.haptics, 'playPattern');

    fireEvent.press(await screen.findByLabelText('Cheer Runner Far'));

    expect(playPattern).toHaveBeenCalledWith('success');
  });

  it('sends a cheer', async () => {
    const { server } = await renderSquad();
    fireEvent.press(await screen.findByLabelText('Cheer Runner Far'));
    await waitFor(() =>
      expect(server.sockets.getPayloads('squad:cheer')).toMatchObject([
        { memberId: FAR_MEMBER.id },
      ]),
    );
  });

  it('pins a member', async () => {
    await renderSquad();

    fireEvent.press(await screen.findByLabelText('Pin Runner Far'));

    expect(await screen.findByLabelText('Unpin Runner Far')).toBeOnTheScreen();
  });

  it('requests no members until the runner joins', async () => {
    const { server } = await renderSquad(false);
    const joinButton = await screen.findByText('Join Squad');
    expect(server.sockets.getPayloads('squad:watch')).toEqual([]);

    fireEvent.press(joinButton);

    expect(await screen.findByText('300 m ahead')).toBeOnTheScreen();
  });
});
