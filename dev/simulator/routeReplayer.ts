/** Walks a route at a constant speed in simulated time, and emits the beacons in range. */
import { type Area, type Beacon, computeDistanceM } from '@yamabiko/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_SECOND } from '@/utils';

import type { SimulatedBeaconScanner } from './adapters/simulatedBeaconScanner';
import type { SimulatedClock } from './adapters/simulatedClock';
import type { DeviceStore, SimulatedPosition } from './deviceStore';
import { createRoutePath } from './routePath';

const WALKING_SPEED_M_PER_MS = 1.1 / MS_PER_SECOND;
const MIN_TICK_INTERVAL_MS = 100;
/** Limits the distance covered by the first tick after the host was suspended. */
const MAX_TICK_DURATION_MS = 2000;
/** The longest simulated time between two fixes. */
const MAX_STEP_DURATION_MS = 4000;
const RSSI_AT_ONE_METER = -45;
const BEACON_RANGE_M = 100;

export interface ReplayProgress {
  areaId: string;
  distanceM: number;
  lengthM: number;
  isRunning: boolean;
}

interface ReplayRequest {
  area: Area;
  beacons: readonly Beacon[];
  /** Simulated time per unit of real time; at least 1. */
  speedFactor: number;
  startDistanceM?: number;
}

export interface RouteReplayer {
  store: StoreApi<{ progress: ReplayProgress | null }>;
  startReplay(request: ReplayRequest): void;
  /** Keeps the progress, so that a replay can start from it. */
  stopReplay(): void;
  /** Ends the replay and discards its progress. */
  setPosition(position: SimulatedPosition): void;
}

/** The speed factor at which a replay of the whole route takes `durationMs` of real time. */
export function computeSpeedFactor(area: Area, durationMs: number): number {
  return Math.max(1, createRoutePath(area).lengthM / WALKING_SPEED_M_PER_MS / durationMs);
}

/** Free-space path loss. */
function computeRssi(distanceM: number): number {
  return Math.round(RSSI_AT_ONE_METER - 20 * Math.log10(Math.max(1, distanceM)));
}

export function createRouteReplayer(
  deviceStore: DeviceStore,
  clock: SimulatedClock,
  beaconScanner: SimulatedBeaconScanner,
): RouteReplayer {
  const store = createStore<{ progress: ReplayProgress | null }>(() => ({ progress: null }));
  let timerId: ReturnType<typeof setInterval> | undefined;

  function visitPosition(position: SimulatedPosition, beacons: readonly Beacon[]): void {
    deviceStore.setState({ position });
    for (const beacon of beacons) {
      const distanceM = computeDistanceM(position, beacon);
      if (distanceM <= BEACON_RANGE_M) {
        beaconScanner.emitAdvertisement({ ...beacon, rssi: computeRssi(distanceM) });
      }
    }
  }

  function stopReplay(): void {
    clearInterval(timerId);
    store.setState(({ progress }) => ({ progress: progress && { ...progress, isRunning: false } }));
  }

  function startReplay({ area, beacons, speedFactor, startDistanceM = 0 }: ReplayRequest): void {
    if (!Number.isFinite(speedFactor) || speedFactor < 1) {
      throw new RangeError(`speedFactor must be finite and at least 1, received ${speedFactor}`);
    }
    const { lengthM, getPositionAt } = createRoutePath(area);
    let distanceM = startDistanceM;
    let lastTickAtMs = Date.now();

    function publishProgress(): void {
      store.setState({ progress: { areaId: area.id, distanceM, lengthM, isRunning: true } });
    }

    function runTick(): void {
      const realDurationMs = Math.min(Date.now() - lastTickAtMs, MAX_TICK_DURATION_MS);
      lastTickAtMs = Date.now();
      const simulatedDurationMs = realDurationMs * speedFactor;
      const stepCount = Math.ceil(simulatedDurationMs / MAX_STEP_DURATION_MS);
      const stepLengthM = (simulatedDurationMs / stepCount) * WALKING_SPEED_M_PER_MS;
      for (let stepIndex = 0; stepIndex < stepCount && distanceM < lengthM; stepIndex += 1) {
        clock.advanceTime((simulatedDurationMs - realDurationMs) / stepCount);
        distanceM = Math.min(lengthM, distanceM + stepLengthM);
        visitPosition(getPositionAt(distanceM), beacons);
      }
      publishProgress();
      if (distanceM >= lengthM) stopReplay();
    }

    clearInterval(timerId);
    timerId = setInterval(runTick, Math.max(MIN_TICK_INTERVAL_MS, MS_PER_SECOND / speedFactor));
    visitPosition(getPositionAt(distanceM), beacons);
    publishProgress();
  }

  return {
    store,
    startReplay,
    stopReplay,
    setPosition(position): void {
      clearInterval(timerId);
      store.setState({ progress: null });
      deviceStore.setState({ position: { ...position } });
    },
  };
}
