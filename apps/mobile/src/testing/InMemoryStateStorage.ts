import type { StateStorage } from "../device/DeviceServices";

export class InMemoryStateStorage implements StateStorage {
  constructor(public values = new Map<string, string>()) {}

  async getItem(name: string) {
    return this.values.get(name) ?? null;
  }

  async setItem(name: string, text: string) {
    this.values.set(name, text);
  }

  async removeItem(name: string) {
    this.values.delete(name);
  }
}
