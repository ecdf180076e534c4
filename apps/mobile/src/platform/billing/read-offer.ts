import type { Plan } from '@cahier/core/billing/plans';
import {
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import type { PlanOffer } from './billing';

export interface StoreOffer extends PlanOffer {
  /** Play sells a product through one of its offers. */
  offerToken?: string;
}

const PLAN_WITH_TRIAL: Plan = 'yearly';
const RECURS_FOR_EVER = 1;
/** By the unit's initial, which Apple's `week` and Google's `P1W` share. */
const UNIT_DAYS: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

const daysIn = (count: number, unit = '') => count * (UNIT_DAYS[unit.charAt(0).toUpperCase()] ?? 0);

async function readAppleOffer(plan: Plan, product: ProductSubscriptionIOS): Promise<StoreOffer> {
  const { displayPrice: price, subscriptionGroupIdIOS: group } = product;
  const hasTrial = plan === PLAN_WITH_TRIAL && product.introductoryPricePaymentModeIOS === 'free-trial';
  // Apple lists the trial for everyone, even those who have had it.
  const isEligible = hasTrial && group && (await isEligibleForIntroOfferIOS(group));
  const trial = isEligible ? product.subscriptionOffers?.find(({ type }) => type === 'introductory') : undefined;
  return {
    plan,
    price,
    trialDays: daysIn((trial?.period?.value ?? 0) * (trial?.periodCount ?? 1), trial?.period?.unit),
  };
}

/** Only the phases can be trusted: the base plan is typed `introductory`, and a trial's `displayPrice` is "Free". */
function readPhases(plan: Plan, offer: SubscriptionOffer): StoreOffer | undefined {
  const phases = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  const free = phases.find(({ priceAmountMicros }) => priceAmountMicros === '0');
  const regular = phases.find(({ recurrenceMode }) => recurrenceMode === RECURS_FOR_EVER);
  // The paywall states one price, so it cannot sell an offer with a reduced price first.
  if (!regular || !offer.offerTokenAndroid || phases.some((phase) => phase !== free && phase !== regular))
    return undefined;

  const periods = [...(free?.billingPeriod.matchAll(/(\d+)([DWMY])/g) ?? [])];
  const trialDays = periods.reduce((days, [, count, unit]) => days + daysIn(Number(count), unit), 0);
  return { plan, price: regular.formattedPrice, trialDays, offerToken: offer.offerTokenAndroid };
}

/** Play lists only the offers that this buyer may take. */
function readGoogleOffer(plan: Plan, product: ProductSubscriptionAndroid): StoreOffer {
  const offers = product.subscriptionOffers.flatMap((offer) => readPhases(plan, offer) ?? []);
  const trial = plan === PLAN_WITH_TRIAL ? offers.find(({ trialDays }) => trialDays > 0) : undefined;
  const chosen = trial ?? offers.find(({ trialDays }) => trialDays === 0);
  if (!chosen) throw new Error(`Google Play has no offer for the ${plan} plan.`);
  return chosen;
}

export async function readOffer(plan: Plan, product: ProductSubscription): Promise<StoreOffer> {
  return product.platform === 'ios' ? readAppleOffer(plan, product) : readGoogleOffer(plan, product);
}
