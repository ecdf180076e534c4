import type {
  PricingPhaseAndroid,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'expo-iap';

// Both products carry a free week, as in a store set up by mistake, so that tests see the app keep it to the yearly one.

function buildCommonFields(id: string) {
  const displayPrice = id.endsWith('yearly') ? '39,99 €' : '4,99 €';
  return { id, type: 'subs', title: id, description: '', currency: 'EUR', displayPrice } as const;
}

export function buildAppleProduct(id: string): ProductSubscriptionIOS {
  return {
    ...buildCommonFields(id),
    platform: 'ios',
    typeIOS: 'auto-renewable-subscription',
    displayNameIOS: id,
    isFamilyShareableIOS: false,
    jsonRepresentationIOS: '{}',
    subscriptionGroupIdIOS: '21000001',
    introductoryPricePaymentModeIOS: 'free-trial',
    subscriptionOffers: [
      {
        id: '',
        type: 'introductory',
        paymentMode: 'free-trial',
        price: 0,
        displayPrice: '0,00 €',
        period: { unit: 'week', value: 1 },
        periodCount: 1,
      },
    ],
  };
}

function buildGoogleOffer(token: string, pricingPhaseList: PricingPhaseAndroid[]): SubscriptionOffer {
  return {
    id: token,
    type: pricingPhaseList.length > 1 ? 'promotional' : 'introductory',
    price: 0,
    displayPrice: pricingPhaseList[0]?.formattedPrice ?? '',
    offerTokenAndroid: token,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

export function buildGoogleProduct(id: string, isEligible: boolean): ProductSubscriptionAndroid {
  const regular: PricingPhaseAndroid = {
    billingPeriod: id.endsWith('yearly') ? 'P1Y' : 'P1M',
    billingCycleCount: 0,
    recurrenceMode: 1,
    formattedPrice: buildCommonFields(id).displayPrice,
    priceAmountMicros: id.endsWith('yearly') ? '39990000' : '4990000',
    priceCurrencyCode: 'EUR',
  };
  const once = { ...regular, billingCycleCount: 1, recurrenceMode: 2 };
  const free = { ...once, billingPeriod: 'P1W', formattedPrice: 'Gratuit', priceAmountMicros: '0' };
  const reduced = { ...once, formattedPrice: '0,99 €', priceAmountMicros: '990000' };
  const subscriptionOffers = [
    buildGoogleOffer(`${id}/reduced`, [reduced, regular]),
    ...(isEligible ? [buildGoogleOffer(`${id}/trial`, [free, regular])] : []),
    buildGoogleOffer(`${id}/base`, [regular]),
  ];
  return {
    ...buildCommonFields(id),
    platform: 'android',
    nameAndroid: id,
    displayPrice: reduced.formattedPrice,
    subscriptionOffers,
  };
}
