import { FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { FakeDevice, flushPromises } from '../../../../test/fakes';

export const [POINT_BEACON, BIRD_BEACON, , SUMMIT_BEACON] = FIXED_PACK_CONTENT.beacons;
export const FOREIGN_UUID = 'e2c56db5-dffb-48d2-b060-d0f5a71096e0';

/** A device on a Pond Loop walk. `contentChanges` replaces documents of the fixed pack. */
export async function startGuidedWalk(contentChanges = {}) {
  const device = new FakeDevice();
  let version = 0;
  const publishContent = (changes) =>
    device.packServer.publishPack({
      content: { ...FIXED_PACK_CONTENT, ...changes },
      version: ++version,
    });
  await publishContent(contentChanges);
  const fixture = {
    device,
    services: await device.completeSetup(),
    notifications: device.notificationScheduler.presentedNotifications,
    listTitles: () => fixture.notifications.map(({ title }) => title),
    listBannerTitles: () =>
      fixture.services.notifications.store.getState().banners.map(({ title }) => title),
    async emitBeacon(beacon, rssi = -60) {
      device.beaconScanner.emitAdvertisement({ ...beacon, rssi });
      await flushPromises();
    },
    async restartProcess() {
      fixture.services = await device.launchApp();
    },
    async updatePack(changes) {
      await publishContent(changes);
      await fixture.services.contentPack.downloadPack();
      await flushPromises();
    },
    async setPermission(...permissionArguments) {
      device.permissionProvider.setPermission(...permissionArguments);
      await flushPromises();
    },
  };
  await fixture.services.walks.startWalk('pond-loop');
  await flushPromises();
  return fixture;
}
