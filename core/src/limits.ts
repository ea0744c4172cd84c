const KIB = 1024;

export const LIMITS = {
  characters: { name: 80, title: 200, comment: 500, longText: 10_000, email: 254, phone: 40 },
  perEvent: { areas: 100, spots: 1_000, tasks: 2_000, shoppingItems: 2_000, expenses: 2_000, files: 1_000 },
  peoplePerSpot: 100,
  partySize: 4,
  /** Places that one email address can take in an event through the public form. */
  placesPerAddress: 20,
  /** From one IP address to one event. A whole school may share one address. */
  publicPosts: { max: 1_000, minutes: 5 },
  amountCents: 1_000_000_000,
  years: { first: 2000, last: 2099 },
  bodyBytes: 256 * KIB,
  uploadBytes: 20 * KIB * KIB,
  imagePixels: 120_000_000,
  imageLongSide: 2_000,
} as const;
