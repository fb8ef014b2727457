import { INDIAN_SIM, US_SIM } from '../../../dev/fakes/fake-telephony';
import { selectSim } from './select-sim';

const REMOVED_SUB_ID = 99;
const NO_PREFERENCES = {
  subscriptions: [INDIAN_SIM, US_SIM],
  chosenSubId: null,
  threadSubId: null,
  defaultSubId: null,
  systemDefaultSubId: null,
};

test.each([
  { chosenSubId: US_SIM.subId, threadSubId: INDIAN_SIM.subId },
  { threadSubId: US_SIM.subId, defaultSubId: INDIAN_SIM.subId },
  { defaultSubId: US_SIM.subId, systemDefaultSubId: INDIAN_SIM.subId },
  { defaultSubId: REMOVED_SUB_ID, systemDefaultSubId: US_SIM.subId },
  { threadSubId: US_SIM.subId, subscriptions: [] },
])('selects the second SIM given %j', (preferences) => {
  expect(selectSim({ ...NO_PREFERENCES, ...preferences })).toMatchObject({
    subId: US_SIM.subId,
    isMissing: false,
  });
});

test("reports a thread's removed SIM instead of switching", () => {
  expect(selectSim({ ...NO_PREFERENCES, threadSubId: REMOVED_SUB_ID }).isMissing).toBe(true);
});

describe('unverifiedChoice', () => {
  const UNLISTED_SIMS = {
    ...NO_PREFERENCES,
    subscriptions: [],
    systemDefaultSubId: INDIAN_SIM.subId,
  };

  test.each([
    { threadSubId: REMOVED_SUB_ID },
    { defaultSubId: REMOVED_SUB_ID },
    { threadSubId: REMOVED_SUB_ID, chosenSubId: INDIAN_SIM.subId },
  ])("offers Android's default SIM given %j", (preferences) => {
    expect(selectSim({ ...UNLISTED_SIMS, ...preferences }).unverifiedChoice).toEqual({
      previousSubId: REMOVED_SUB_ID,
      systemDefaultSubId: INDIAN_SIM.subId,
    });
  });

  test.each([
    ["the thread uses Android's default SIM", { threadSubId: INDIAN_SIM.subId }],
    ['the SIMs are listed', { threadSubId: REMOVED_SUB_ID, subscriptions: [INDIAN_SIM] }],
  ])('is null when %s', (_description, preferences) => {
    expect(selectSim({ ...UNLISTED_SIMS, ...preferences }).unverifiedChoice).toBeNull();
  });
});
