import fc from "fast-check";

import { buildQueueItem, createQueueStore, flushQueue } from "../../testing/createQueueStore";
import { buildDeviceServices } from "../../testing/testDeviceServices";
import { connectivityChanged } from "../connectivity/connectivitySlice";
import { itemQueued, selectQueueItems } from "./sendQueueSlice";

const TARGET_IDS = ["a", "b", "c"];
const MAX_RETRY_DELAY_MS = 60_000;
const OUTCOMES = {
  acknowledged: { isStored: true, errorStatus: undefined },
  lostRequest: { isStored: false, errorStatus: null },
  lostResponse: { isStored: true, errorStatus: null },
  gatewayTimeout: { isStored: true, errorStatus: 504 },
  rateLimit: { isStored: false, errorStatus: 429 },
};

/** A phone, and a server that stores each `clientId` once. */
class Simulation {
  device = buildDeviceServices();
  queuedItems = [];
  storedItems = [];
  app;

  /** Kills the app without flushing it. Its open requests never settle. */
  async restartApp() {
    this.app?.persistor.pause();
    jest.clearAllTimers();
    this.app = await createQueueStore(this.device);
  }

  async queueItem(targetId) {
    const item = buildQueueItem(`item-${this.queuedItems.length}`, { targetId });
    this.queuedItems.push(item);
    this.app.store.dispatch(itemQueued(item));
    await flushQueue();
  }

  async settleAttempt(index, { isStored, errorStatus }) {
    const [attempt] = this.app.attempts.splice(index % this.app.attempts.length, 1);
    if (!attempt) return;
    if (isStored && !this.storedItems.some((item) => item.id === attempt.item.id)) {
      this.storedItems.push(attempt.item);
    }
    if (errorStatus === undefined) attempt.resolve();
    else attempt.reject(errorStatus);
    await Promise.resolve();
  }

  setOnline(isOnline) {
    this.app.store.dispatch(connectivityChanged({ isOnline }));
  }

  advanceTime(durationMs) {
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  async drainQueue() {
    this.setOnline(true);
    await this.advanceTime(MAX_RETRY_DELAY_MS);
    while (this.app.attempts.length > 0) {
      await this.settleAttempt(0, OUTCOMES.acknowledged);
      await flushQueue();
    }
  }
}

function buildStep(weight, methodName, ...argumentArbitraries) {
  return { weight, arbitrary: fc.tuple(fc.constant(methodName), ...argumentArbitraries) };
}

const stepArbitrary = fc.oneof(
  buildStep(3, "queueItem", fc.constantFrom(...TARGET_IDS)),
  buildStep(4, "settleAttempt", fc.nat(2), fc.constantFrom(...Object.values(OUTCOMES))),
  buildStep(2, "setOnline", fc.boolean()),
  buildStep(2, "advanceTime", fc.nat(MAX_RETRY_DELAY_MS)),
  buildStep(1, "restartApp"),
);

function groupTextsByTarget(items) {
  return TARGET_IDS.map((targetId) =>
    items.filter((item) => item.targetId === targetId).map((item) => item.text),
  );
}

it("delivers each item once, in order within its target, whatever fails", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = new Simulation();
    await simulation.restartApp();

    for (const [methodName, ...args] of steps) await simulation[methodName](...args);
    await simulation.drainQueue();

    const { storedItems, queuedItems, app } = simulation;
    expect(groupTextsByTarget(storedItems)).toEqual(groupTextsByTarget(queuedItems));
    expect(selectQueueItems(app.store.getState())).toEqual([]);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 200 });
});
