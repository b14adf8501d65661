import type { LogInRequest, SignUpRequest } from '../../api/types.gen';
import { DEMO_10K } from './demoRaces';
import type { Phone } from './phone';

const SHARE_CODE_PATTERN = /^\w{5}-\w{5}$/;
const CORRAL_WAIT_SEC = 20;
const START_CROSSING_DIST_M = 50;
const FINISH_OVERRUN_M = 100;

export async function signUp(phone: Phone, request: SignUpRequest): Promise<void> {
  await phone.pressButton('Create an account');
  await phone.fillField('Name', request.displayName);
  await phone.fillField('Email', request.email);
  await phone.fillField('Password', request.password);
  await phone.pressButton('Create account');
}

export async function signIn(phone: Phone, { email, password }: LogInRequest): Promise<void> {
  await phone.fillField('Email', email);
  await phone.fillField('Password', password);
  await phone.pressButton('Sign in');
}

export async function openRace(phone: Phone, raceName = DEMO_10K.name): Promise<void> {
  await phone.openTab('Races');
  await phone.fillField('Search by race or city', raceName);
  await phone.pressButton(new RegExp(`^${raceName},`));
}

/** Ends on Race detail, once the course is stored on the phone. */
export async function addRace(phone: Phone, raceName?: string): Promise<void> {
  await openRace(phone, raceName);
  await phone.pressButton('Add to profile');
  await phone.getByText('Ready offline').waitFor();
}

export async function openRaceSetup(phone: Phone, raceName?: string): Promise<void> {
  await addRace(phone, raceName);
  await phone.pressButton('Set up race');
}

export async function setGoal(phone: Phone, finishTime: string): Promise<void> {
  await phone.pressButton('Set a goal');
  await phone.fillField('Finish time', finishTime);
  await phone.pressButton('Set goal');
}

/** Turns sharing on in Race setup, and returns the share code. */
export async function shareRace(phone: Phone, { joinsSquad = false } = {}): Promise<string> {
  await phone.getByRole('switch', 'Share live tracking').click();
  await phone.pressButton(joinsSquad ? 'Yes, join Squad' : 'No, only my supporters');
  return phone.getByText(SHARE_CODE_PATTERN).innerText();
}

export async function enterCorral(phone: Phone): Promise<void> {
  await phone.pressButton('Go to the corral');
  await phone.getByRole('button', 'Start').waitFor();
  await phone.advanceSeconds(CORRAL_WAIT_SEC);
}

/** Goes from Race setup to the corral, and runs across the start line. */
export async function startRace(phone: Phone): Promise<void> {
  await enterCorral(phone);
  await phone.setControls({ gait: 'run' });
  await phone.advanceToDistance(START_CROSSING_DIST_M);
  await phone.getByRole('button', 'Pause').waitFor();
}

/** Runs until the app detects the finish line and shows the summary. */
export async function runToFinishLine(phone: Phone, distanceM = DEMO_10K.distanceM): Promise<void> {
  await phone.advanceToDistance(distanceM + FINISH_OVERRUN_M);
  await phone.getByRole('button', 'Save run').waitFor();
}

export async function startQuickRun(phone: Phone): Promise<void> {
  await phone.pressButton('Quick Run');
  await phone.pressButton('Start run');
  await phone.getByRole('button', 'Pause').waitFor();
}

export async function holdToFinish(phone: Phone): Promise<void> {
  await phone.pressButton('Pause');
  await phone.holdButton(/^Hold to finish/, phone.getByRole('button', 'Save run'));
}

export async function followRunner(phone: Phone, shareCode: string): Promise<void> {
  await phone.openTab('Live');
  await phone.fillField('Runner’s code or link', shareCode);
  await phone.pressButton('Follow');
}
