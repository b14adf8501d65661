import { z } from 'zod';

import type { LatLon, Race } from '../../api/types.gen';
import { zRace } from '../../api/zod.gen';

/** A resolution of about one meter. */
const STEPS_PER_DEGREE = 100_000;

const packedFieldsSchema = zRace.extend({
  thumbnail: z.object({ lats: z.array(z.number()), lons: z.array(z.number()) }),
});

type PackedRace = z.infer<typeof packedFieldsSchema>;

function encodeDeltas(degrees: number[]): number[] {
  const steps = degrees.map((value) => Math.round(value * STEPS_PER_DEGREE));
  return steps.map((step, index) => step - (steps[index - 1] ?? 0));
}

function decodeThumbnail({ lats, lons }: PackedRace['thumbnail']): LatLon[] {
  let latSteps = 0;
  let lonSteps = 0;
  return lats.map((latDelta, index) => {
    latSteps += latDelta;
    lonSteps += lons[index] ?? 0;
    return { lat: latSteps / STEPS_PER_DEGREE, lon: lonSteps / STEPS_PER_DEGREE };
  });
}

/** Delta-encodes the thumbnail, so that the catalog fits Android's 2 MB limit for one value. */
export function packRace({ thumbnail, ...fields }: Race): PackedRace {
  const lats = encodeDeltas(thumbnail.map(({ lat }) => lat));
  const lons = encodeDeltas(thumbnail.map(({ lon }) => lon));
  return { ...fields, thumbnail: { lats, lons } };
}

/** Validates and decodes the output of `packRace`. */
export const packedRaceSchema = packedFieldsSchema.transform((race): Race => ({
  ...race,
  thumbnail: decodeThumbnail(race.thumbnail),
}));
