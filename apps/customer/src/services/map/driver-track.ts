import type { LatLng, MeasuredLine } from '@hantar/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { planGlide, poseDuring, type Glide, type Pose } from './glide.ts';

export interface DriverFix extends LatLng {
  heading: number;
  updatedAt: string;
}

/** The driver's latest position, as a store. A zustand store whose state is the fix is one. */
export interface DriverFeed {
  getState(): DriverFix | null | undefined;
  subscribe(onChange: () => void): () => void;
}

export interface TrackState {
  /** Where the marker is. This changes on every frame of a glide. */
  pose: Pose | null;
  /** Where it is gliding to. This changes once for each fix. */
  target: Pose | null;
}

export interface DriverTrack {
  store: StoreApi<TrackState>;
  /** Follows a feed along a leg of the route, until the returned function is called. */
  follow(feed: DriverFeed | undefined, leg: MeasuredLine | null): () => void;
}

/** A glide lasts as long as the wait for its fix did, so a steady driver never seems to pause. */
const MIN_GLIDE_MS = 250;
const MAX_GLIDE_MS = 1100;

/** Turns a driver's occasional fixes into a pose for every frame. */
export function createDriverTrack({ glides }: { glides: boolean }): DriverTrack {
  const store = createStore<TrackState>(() => ({ pose: null, target: null }));
  let newest: { fix: DriverFix; arrivedAt: number } | null = null;
  let followedLeg: MeasuredLine | null = null;
  let frame = 0;

  function play(glide: Glide, ms: number): void {
    const startedAt = performance.now();
    function step(): void {
      const share = ms === 0 ? 1 : (performance.now() - startedAt) / ms;
      store.setState({ pose: poseDuring(glide, share), target: glide.to });
      if (share < 1) frame = requestAnimationFrame(step);
    }
    cancelAnimationFrame(frame);
    step();
  }

  function glideTo(fix: DriverFix, ms: number): void {
    const { pose } = store.getState();
    play(planGlide(pose, fix, followedLeg), pose && glides ? ms : 0);
  }

  /** Returns whether the fix was news: one that arrives late or twice is not. */
  function receive(fix: DriverFix | null | undefined): boolean {
    if (!fix) {
      cancelAnimationFrame(frame);
      if (newest) store.setState({ pose: null, target: null });
      newest = null;
      return false;
    }
    if (newest && !supersedes(fix, newest.fix)) return false;

    const arrivedAt = performance.now();
    const wait = arrivedAt - (newest?.arrivedAt ?? 0);
    newest = { fix, arrivedAt };
    glideTo(fix, Math.min(MAX_GLIDE_MS, Math.max(MIN_GLIDE_MS, wait)));
    return true;
  }

  function follow(feed: DriverFeed | undefined, leg: MeasuredLine | null): () => void {
    const { pose, target } = store.getState();
    const legChanged = leg !== followedLeg;
    followedLeg = leg;
    if (legChanged && pose) store.setState({ pose: { ...pose, travelledMetres: 0 } });

    const moved = receive(feed?.getState());
    const unfinished = legChanged || pose !== target;
    if (!moved && newest && unfinished) glideTo(newest.fix, MIN_GLIDE_MS);

    const unsubscribe = feed?.subscribe(() => receive(feed.getState()));
    return () => {
      unsubscribe?.();
      cancelAnimationFrame(frame);
    };
  }

  return { store, follow };
}

/** Two fixes can bear the same time, and then the one that came last is the later. */
function supersedes(fix: DriverFix, earlier: DriverFix): boolean {
  const gap = Date.parse(fix.updatedAt) - Date.parse(earlier.updatedAt);
  return gap > 0 || (gap === 0 && (fix.lat !== earlier.lat || fix.lng !== earlier.lng));
}
