import type { Course } from '../api/types.gen';
import type { RunProgress } from '../engine/tracking';
import { buildProfileRace, buildRaceDetail } from './fixtures/api';
import { launchApp, type LaunchOptions, type TestApp } from './launchApp';

export async function launchIntoQuickRun(options: LaunchOptions = {}): Promise<TestApp> {
  const app = await launchApp(options);
  await app.getAccount().runController.prepareRun({ race: null });
  return app;
}

/** The race is on the profile and its course is downloaded. */
export async function launchWithRace(
  course: Course,
  options: LaunchOptions = {},
): Promise<TestApp> {
  const detail = buildRaceDetail(course);
  const data = { races: [detail], profileRaces: [buildProfileRace(detail.race)], ...options.data };
  const app = await launchApp({ ...options, data });
  await app.getAccount().syncAccount();
  return app;
}

/** Enters the corral of the stand-in's first race. */
export function enterCorral({ getAccount, server }: TestApp, goalTimeSec?: number): Promise<void> {
  return getAccount().runController.prepareRun({ race: server.data.races[0]!.race, goalTimeSec });
}

/** Enters the corral and sets the runner off towards the start line. */
export async function startRace(app: TestApp, goalTimeSec?: number): Promise<void> {
  await enterCorral(app, goalTimeSec);
  app.simulator.setControls({ gait: 'run' });
}

export async function raceToDistance(course: Course, distM: number): Promise<TestApp> {
  const app = await launchWithRace(course);
  await startRace(app);
  await app.simulator.advanceToDistance(distM);
  return app;
}

export function finishRun({ getAccount }: TestApp): Promise<void> {
  return getAccount().runController.dispatchEvent({ type: 'finish' });
}

export function getProgress({ simulator }: TestApp): RunProgress {
  return simulator.getRun()!.progress;
}

/** The difference between the run's distance and the simulated runner's true position. */
export function getDistanceErrorM(app: TestApp): number {
  return Math.abs(getProgress(app).distanceM - app.simulator.store.getState().motion.runner.distM);
}

export function isTrackingLocation({ platform }: TestApp): boolean {
  return platform.device.getState().isTrackingLocation;
}

export async function setOnline(
  { getAccount, platform }: TestApp,
  isOnline: boolean,
): Promise<void> {
  platform.device.setState({ isOnline });
  await getAccount().syncAccount();
}
