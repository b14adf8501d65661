import type { InfoSection } from './InfoSections';

/** The runner's summary of docs/privacy.md. Change both together. */
export const PRIVACY_SECTIONS: InfoSection[] = [
  {
    title: 'Only you',
    rows: [
      {
        icon: 'mic',
        title: 'Your voice',
        subtitle: 'What you say is understood on your phone. The audio never leaves it.',
      },
      {
        icon: 'footsteps',
        title: 'Your runs',
        subtitle:
          'Your GPS track, heart rate, coach’s lines and coach memory are saved to your account. No other runner or supporter sees them.',
      },
    ],
  },
  {
    title: 'When you share',
    rows: [
      {
        icon: 'radio',
        title: 'Supporters',
        subtitle:
          'Off until you turn it on. Anyone signed in with your code sees your name, race, bib, position, pace and splits, never your heart rate. It ends 2 hours after you finish, or when you stop it.',
      },
      {
        icon: 'people',
        title: 'Squad',
        subtitle:
          'A separate choice. Runners in your race see your name and how far along the course you are.',
      },
    ],
  },
  {
    title: 'Maps',
    rows: [
      {
        icon: 'analytics',
        title: 'Course accuracy',
        subtitle:
          'Your races add to anonymous counts of where runners passed. You can turn this off in the You tab.',
      },
      {
        icon: 'business',
        title: 'Landmarks',
        subtitle:
          'A Quick Run sends your position, rounded to about 100 meters, to find what’s nearby. That lookup isn’t stored.',
      },
      {
        icon: 'map',
        title: 'Mapbox',
        subtitle:
          'To draw a map, Mapbox gets your network address and the area shown. Its telemetry is off.',
      },
    ],
  },
  {
    title: 'You decide',
    rows: [
      {
        icon: 'trash',
        title: 'Export or delete',
        subtitle:
          'Export your data at any time. Deleting a run erases its track. Deleting your account erases everything but the anonymous course counts.',
      },
    ],
  },
];
