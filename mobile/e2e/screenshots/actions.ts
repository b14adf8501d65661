import { expect, type Request } from '@playwright/test';

import type { DeviceConditions } from '../../dev/fakes/device';
import type { SimulatorControls } from '../../dev/simulator/controls';
import type { Crowd } from '../../dev/simulator/crowd';
import { API_URL } from '../support/accounts';
import type { Name, TabName } from '../support/phone';
import type { Step } from './scenario';

const DRAG_STEP_COUNT = 8;

const stalledRequests = new WeakSet<Request>();

export function runSteps(...steps: Step[]): Step {
  return async (phone, context) => {
    for (const runStep of steps) await runStep(phone, context);
  };
}

export function pressButtons(...names: Name[]): Step {
  return async (phone) => {
    for (const name of names) await phone.pressButton(name);
  };
}

export function fillField(name: Name, text: string): Step {
  return (phone) => phone.fillField(name, text);
}

/** Waits for the sheet to focus its field; an earlier focus would scroll the opening sheet. */
export function fillSheetField(name: Name, text: string): Step {
  return async (phone) => {
    await expect(phone.getByRole('textbox', name)).toBeFocused();
    await phone.fillField(name, text);
  };
}

export function openTab(name: TabName): Step {
  return (phone) => phone.openTab(name);
}

export function waitForText(text: Name): Step {
  return (phone) => phone.getByText(text).first().waitFor();
}

export function scrollToText(text: Name): Step {
  return (phone) =>
    phone
      .getByText(text)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export function dragMap(label: string, changeX: number, changeY: number): Step {
  return async (phone) => {
    const { mouse } = phone.page;
    const { x, y, width, height } = (await phone.getByLabel(label).boundingBox())!;
    await mouse.move(x + width / 2, y + height / 2);
    await mouse.down();
    await mouse.move(x + width / 2 + changeX, y + height / 2 + changeY, { steps: DRAG_STEP_COUNT });
    await mouse.up();
  };
}

export function setConditions(conditions: Partial<DeviceConditions>): Step {
  return (phone) => phone.setConditions(conditions);
}

export function setControls(controls: Partial<SimulatorControls>): Step {
  return (phone) => phone.setControls(controls);
}

export function advanceSeconds(durationSec: number): Step {
  return (phone) => phone.advanceSeconds(durationSec);
}

export function advanceToDistance(distM: number): Step {
  return (phone) => phone.advanceToDistance(distM);
}

export function runCrowdActions(...actionNames: (keyof Crowd)[]): Step {
  return (phone) =>
    phone.page.evaluate(async (names) => {
      for (const name of names) await milecallSimulator[name]();
    }, actionNames);
}

export function chooseFile(buttonName: Name, name: string, content: string): Step {
  return async (phone) => {
    const fileChooser = phone.page.waitForEvent('filechooser');
    await phone.pressButton(buttonName);
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'application/gpx+xml', buffer: Buffer.from(content) });
  };
}

function matchApiPath(pathPattern: RegExp): (url: URL) => boolean {
  return (url) => url.origin === API_URL && pathPattern.test(url.pathname);
}

/** Leaves the matching requests unanswered, which holds a screen in its loading state. */
export function stallRequests(pathPattern: RegExp): Step {
  return (phone) =>
    phone.page.route(
      matchApiPath(pathPattern),
      (_route, request) => void stalledRequests.add(request),
    );
}

export function isStalled(request: Request): boolean {
  return stalledRequests.has(request);
}

export function failRequests(pathPattern: RegExp, status = 503): Step {
  const json = { error: { code: 'injected_fault', message: `Injected status ${status}` } };
  return (phone) =>
    phone.page.route(matchApiPath(pathPattern), (route) => route.fulfill({ status, json }));
}
