import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@amikina/rules/durations';
import { PREMIUM } from '@amikina/rules/perks';
import { PLATFORM_IOS } from '@amikina/rules/purchases';

export async function seedPurchases({ db, clock }, { personas }) {
  await db
    .insertInto('entitlements')
    .values({
      memberId: personas.premium.id,
      product: PREMIUM,
      platform: PLATFORM_IOS,
      storeTransactionId: randomUUID(),
      purchasedAt: new Date(clock.now() - 3 * DAY_MS),
    })
    .execute();
}
