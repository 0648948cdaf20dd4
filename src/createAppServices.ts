/**
 * Creates every service, once and outside React, because a background task runs them with no
 * component mounted. Each factory receives the adapters and the services of the lower layers.
 */
import type { AppAdapters } from '@/adapters';
import { createAppDatabase } from '@/database';
import { createGuidanceService, type GuidanceService } from '@/features/beacons';
import { type CallPlayerService, createCallPlayerService } from '@/features/calls';
import { type ContentPackService, createContentPackService } from '@/features/content-pack';
import { createLocationService, type LocationService } from '@/features/location';
import { createNotificationService, type NotificationService } from '@/features/notifications';
import { createPermissionService, type PermissionService } from '@/features/permissions';
import { createSightingService, type SightingService } from '@/features/sightings';
import { createSurveyService, type SurveyService } from '@/features/survey';
import {
  createWalkProgressService,
  createWalkService,
  type WalkProgressService,
  type WalkService,
} from '@/features/walk';
import { createPreferencesService, type PreferencesService } from '@/preferences';

export interface AppServices extends Pick<
  AppAdapters,
  'appLifecycle' | 'clock' | 'components' | 'configuration' | 'packFileStore'
> {
  preferences: PreferencesService;
  permissions: PermissionService;
  contentPack: ContentPackService;
  location: LocationService;
  notifications: NotificationService;
  walks: WalkService;
  walkProgress: WalkProgressService;
  callPlayer: CallPlayerService;
  survey: SurveyService;
  guidance: GuidanceService;
  sightings: SightingService;
  /** Loads stored state once. After a rejection, the next call resumes at the step that failed. */
  initialize(): Promise<void>;
}

export function createAppServices(adapters: AppAdapters): AppServices {
  const pendingSteps: { initialize(): Promise<void> }[] = [];
  let initialization: Promise<void> | null = null;

  function registerService<Service extends (typeof pendingSteps)[number]>(
    service: Service,
  ): Service {
    pendingSteps.push(service);
    return service;
  }

  async function runPendingSteps(): Promise<void> {
    while (pendingSteps.length > 0) {
      await pendingSteps[0].initialize();
      pendingSteps.shift();
    }
  }

  function initializeServices(): Promise<void> {
    initialization ??= runPendingSteps().catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  const storageLayer = {
    ...adapters,
    // Background handlers await it, because the OS can call them before anything is loaded.
    initializeServices,
    preferences: registerService(createPreferencesService(adapters)),
    appDatabase: registerService(createAppDatabase(adapters.database)),
  };
  const contentLayer = {
    ...storageLayer,
    permissions: registerService(createPermissionService(storageLayer)),
    contentPack: registerService(createContentPackService(storageLayer)),
  };
  const deviceLayer = {
    ...contentLayer,
    location: registerService(createLocationService(contentLayer)),
    notifications: registerService(createNotificationService(contentLayer)),
  };
  const activityLayer = {
    ...deviceLayer,
    walks: registerService(createWalkService(deviceLayer)),
    callPlayer: createCallPlayerService(deviceLayer),
    survey: registerService(createSurveyService(deviceLayer)),
  };
  return {
    ...activityLayer,
    walkProgress: registerService(createWalkProgressService(activityLayer)),
    guidance: registerService(createGuidanceService(activityLayer)),
    sightings: registerService(createSightingService(activityLayer)),
    initialize: initializeServices,
  };
}
