export type NotificationTarget =
  { screen: 'NotificationDetail'; deliveryId: string } | { screen: 'AreaMap'; areaId: string };

/** Returns null for a notification without a target, such as the summary of an Android group. */
export function parseNotificationTarget({
  screen,
  deliveryId,
  areaId,
}: Partial<Record<string, string>>): NotificationTarget | null {
  if (screen === 'NotificationDetail' && deliveryId) return { screen, deliveryId };
  if (screen === 'AreaMap' && areaId) return { screen, areaId };
  return null;
}
