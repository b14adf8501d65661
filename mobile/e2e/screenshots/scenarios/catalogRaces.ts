import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { addRace, enterCorral, openRace, setGoal } from '../../support/steps';
import {
  advanceToDistance,
  chooseFile,
  dragMap,
  openTab,
  pressButtons,
  runSteps,
  scrollToText,
  setControls,
  waitForText,
} from '../actions';
import type { Scenario, Step } from '../scenario';

const ROUTE_FILE_NAME = 'new-york-city-marathon.gpx';

const chooseRealRoute: Step = async (phone, context) => {
  const filePath = path.join(process.env.GEODATA_DIRECTORY!, 'routes', ROUTE_FILE_NAME);
  const content = await readFile(filePath, 'utf8');
  await chooseFile('Choose a file', ROUTE_FILE_NAME, content)(phone, context);
};

export const CATALOG_RACE_SCENARIOS: Scenario[] = [
  {
    name: 'real races without a route',
    steps: {
      'real-outline': (phone) => addRace(phone, 'Boston Marathon'),
      'real-outline-climbs': scrollToText('Other climbs'),
      'real-outline-aid': scrollToText('Good to know'),
      'real-outline-pace-plan': scrollToText(/beside past runners/),
      'real-outline-landmarks': scrollToText('Landmarks'),
      'real-outline-course-data': scrollToText('Course data'),
      'real-outline-sources-sheet': pressButtons(/^Sources/),
      'real-outline-aid-stations': pressButtons('Close', /^(Confirm|Edit) stations/),
      'real-sparse': runSteps(pressButtons('Back', 'Back'), (phone) =>
        openRace(phone, 'Citizens Queens 10K'),
      ),
      'real-sparse-aid': scrollToText('Race morning'),
    },
  },
  {
    name: 'real race with an imported route',
    needsGeodata: true,
    steps: {
      'real-route-preview': runSteps(
        (phone) => addRace(phone, 'New York City Marathon'),
        pressButtons(/Import the route file/),
        chooseRealRoute,
        waitForText('Check the route'),
      ),
      'real-route-turns': runSteps(pressButtons('Use this route'), scrollToText('Turns')),
      'real-route': runSteps(pressButtons('Back'), (phone) =>
        openRace(phone, 'New York City Marathon'),
      ),
      'real-route-map-sheet': pressButtons('Expand map'),
      'real-route-map-zoomed': runSteps(
        pressButtons('Zoom in', 'Zoom in'),
        dragMap('Large course map', -60, 200),
      ),
      'real-route-home': runSteps(
        pressButtons('Close', 'Set up race'),
        (phone) => setGoal(phone, '3:45'),
        pressButtons('Back', 'Back'),
        openTab('Home'),
      ),
      'real-route-corral': runSteps(pressButtons(/^Next race/i, 'Set up race'), enterCorral),
      'real-route-active-run': runSteps(
        setControls({ gait: 'run', paceSecPerKm: 319, heartRateBpm: 158 }),
        advanceToDistance(6000),
      ),
    },
  },
];
