import { distanceM, METRES_PER_DEGREE, type Point } from '@outdoor/contract/geo';

import { nearestTown, type NearbyPlace } from './gazetteer';
import type { Db } from '../infra/database/tables';
import type { CourseRow } from '../infra/database/tables/core';

const AT_PLACE_M = 2000;
const NEAR_PLACE_M = 25_000;

const schoolPlacesNear = async (db: Db, point: Point): Promise<NearbyPlace[]> => {
  const span = NEAR_PLACE_M / METRES_PER_DEGREE;
  const places = await db
    .selectFrom('places')
    .select(['name', 'lat', 'lng'])
    .where(eb => eb.between('lat', point.lat - span, point.lat + span))
    .execute();
  return places.map(place => ({ name: place.name, distanceM: distanceM(point, place) }));
};

/** The nearest known place, be it the school's own or a town, or else the meeting point. */
export const placeNameAt = async (
  db: Db,
  course: Pick<CourseRow, 'meetingLabel'>,
  point: Point
): Promise<string | null> => {
  const town = await nearestTown(point, NEAR_PLACE_M);
  const [nearest] = [...(await schoolPlacesNear(db, point)), ...(town ? [town] : [])].sort(
    (a, b) => a.distanceM - b.distanceM
  );
  if (!nearest || nearest.distanceM > NEAR_PLACE_M) return course.meetingLabel || null;
  return nearest.distanceM > AT_PLACE_M ? `near ${nearest.name}` : nearest.name;
};
