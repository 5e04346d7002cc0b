import {
  decodeLine,
  epochOf,
  measureLine,
  pointAlong,
  SECOND,
  type Job,
  type JobStop,
  type LatLng,
} from '@hantar/core';

/** About two minutes for 10 km: quick enough to watch. */
const METRES_PER_SECOND = 85;
/** With the handover, this leaves over 30 seconds in which to try Cancel. */
const APPROACH = 28 * SECOND;
const LOADING = 2 * SECOND;
const HANDOVER = 4 * SECOND;

export type Pose = LatLng & { heading: number };

/** Where a driver is at `share` of the road to a stop. */
export function poseOnRoadTo(stop: JobStop, share: number): Pose {
  const line = measureLine(stop.leg ? decodeLine(stop.leg.line) : [stop]);
  return pointAlong(line, line.metres * share);
}

/**
 * When an automatic driver sets off for a stop, gets there and is done there. It follows from the
 * job alone, so that a driver carries on from the same spot after a restart.
 */
export function timetableFor(
  job: Job,
  stop: JobStop,
): { leaves: number; arrives: number; finishes: number } {
  const since = epochOf(job.stops[stop.seq - 1]?.finishedAt ?? job.assignedAt ?? 0);
  const leaves = since + (stop.seq === 1 ? LOADING : 0);
  const drive = stop.seq === 0 ? APPROACH : ((stop.leg?.metres ?? 0) / METRES_PER_SECOND) * SECOND;
  const arrives = leaves + Math.max(drive, SECOND);
  const opens = stop.seq === 0 ? job.scheduledAt : stop.details?.window?.from;
  return { leaves, arrives, finishes: Math.max(arrives + HANDOVER, epochOf(opens ?? 0)) };
}
