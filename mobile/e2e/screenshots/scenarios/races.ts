import { addRace, openRace } from '../../support/steps';
import {
  chooseFile,
  failRequests,
  fillField,
  openTab,
  pressButtons,
  runSteps,
  scrollToText,
  setConditions,
  stallRequests,
} from '../actions';
import { buildGpxFile, LONG_RACE_NAME } from '../sampleData';
import type { Scenario, Step } from '../scenario';

const chooseRouteFile: Step = async (phone, context) => {
  const content = await buildGpxFile(context.account, LONG_RACE_NAME);
  await chooseFile(/^Choose a/, 'course.gpx', content)(phone, context);
};

export const RACE_SCENARIOS: Scenario[] = [
  {
    name: 'catalog',
    steps: {
      catalog: openTab('Races'),
      'catalog-state-sheet': pressButtons('State'),
      'catalog-search': runSteps(pressButtons('Done'), fillField(/^Search/, 'boston')),
      'catalog-no-match': fillField(/^Search/, 'zzzqq'),
      'race-detail-outline': (phone) => openRace(phone, 'Boston Marathon'),
      'race-detail': runSteps(pressButtons('Back'), (phone) => openRace(phone)),
      'race-detail-map-sheet': pressButtons('Expand map'),
      'race-detail-locked': runSteps(pressButtons('Close'), scrollToText('1 toilet stop')),
      'race-detail-aid': runSteps(pressButtons('Add to profile'), scrollToText('Aid and toilets')),
      'race-detail-neighborhoods': scrollToText('Signal Heights'),
      'race-detail-conditions': scrollToText(/Exposed on Harbor Drive/),
      'race-detail-wave-sheet': pressButtons('Set wave'),
      'race-detail-remove-sheet': pressButtons('Close', /^Remove/),
      'race-detail-offline': runSteps(pressButtons('Close'), setConditions({ isOnline: false })),
      'catalog-offline': runSteps(pressButtons('Back'), fillField(/^Search/, '')),
      'home-offline': openTab('Home'),
    },
  },
  {
    name: 'route import with a long name',
    steps: {
      'route-import': runSteps(openTab('Races'), pressButtons('Add a race from a route file')),
      'route-import-refused': chooseFile('Choose a file', 'course.gpx', '<html></html>'),
      'route-import-preview': chooseRouteFile,
      'race-detail-long-name': runSteps(
        fillField('Race date', 'sep 26'),
        pressButtons('Add this race'),
      ),
      'aid-stations-empty': pressButtons('Add stations'),
      'aid-stations-invalid': runSteps(
        fillField('Water (miles)', 'every 2 miles'),
        fillField('Toilets (miles)', '4, 31'),
        pressButtons('Confirm stations'),
        scrollToText('At every water stop'),
      ),
      'aid-stations-discard-sheet': pressButtons('Back'),
      'race-setup-long-name': pressButtons(
        'Keep editing',
        'At every water stop',
        'Confirm stations',
        'Set up race',
      ),
      'corral-long-name': pressButtons('Go to the corral'),
      'home-long-name': runSteps(pressButtons('Leave the corral', 'Leave'), openTab('Home')),
      'home-two-races': runSteps(
        (phone) => addRace(phone),
        pressButtons('Back'),
        openTab('Home'),
        scrollToText('Your other races'),
      ),
    },
  },
  {
    name: 'route import on a failing network',
    steps: {
      'route-import-offline': runSteps(
        openTab('Races'),
        pressButtons('Add a race from a route file'),
        setConditions({ isOnline: false }),
      ),
      'route-import-error': runSteps(
        setConditions({ isOnline: true }),
        failRequests(/^\/route-drafts/),
        chooseRouteFile,
      ),
      'route-import-loading': runSteps(stallRequests(/^\/route-drafts/), pressButtons('Retry')),
    },
  },
];
