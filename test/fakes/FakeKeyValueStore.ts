import type { KeyValueStore } from '@/adapters';

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  getItem = async (key: string) => this.items.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.items.set(key, value);
  removeItem = async (key: string) => void this.items.delete(key);
}
