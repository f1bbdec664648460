import fc from "fast-check";

import { describeProgress, getConfirmedPercent } from "./confirmationRules";

it("reports 100% only when nobody is pending", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30_000 }), fc.nat(3), (confirmedCount, pendingCount) => {
      const percent = getConfirmedPercent({
        confirmedCount,
        memberCount: confirmedCount + pendingCount,
      });

      expect(percent === 100).toBe(pendingCount === 0);
    }),
    { seed: 1 },
  );
});

it("describes a group without members", () => {
  expect(describeProgress({ confirmedCount: 0, memberCount: 0 })).toBe("No members");
});
