/** Facts of the races that server/dev/demo-races seeds. */
export const DEMO_10K = {
  id: 'demo-10k',
  name: 'Demo Harbor 10K',
  distanceM: 10_000,
  firstWaterDistM: 2000,
  /** Climbs at 5%. */
  hardestHill: { startDistM: 3000, endDistM: 3800 },
};

export const DEMO_MARATHON = { name: 'Demo City Marathon', distanceM: 42_195 };
