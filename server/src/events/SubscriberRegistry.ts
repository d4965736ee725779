import type {Change, LiveEvent} from './eventSchemas.js';

export interface Subscriber {
  address: string;
  userId: string | undefined;
  listingIds: string[];
  sendEvent(event: LiveEvent): void;
  sendHeartbeat(): void;
  endStream(): void;
}

const NO_SUBSCRIBERS: ReadonlySet<Subscriber> = new Set();

/** Indexes subscribers by topic, so that a change costs only as much as its audience. */
export class SubscriberRegistry {
  private readonly subscribersByTopic = new Map<string, Set<Subscriber>>();

  add(subscriber: Subscriber): void {
    for (const topic of getTopics(subscriber)) {
      const subscribers = this.subscribersByTopic.get(topic) ?? new Set();
      this.subscribersByTopic.set(topic, subscribers.add(subscriber));
    }
  }

  remove(subscriber: Subscriber): void {
    for (const topic of getTopics(subscriber)) {
      const subscribers = this.subscribersByTopic.get(topic);
      subscribers?.delete(subscriber);
      if (subscribers?.size === 0) {
        this.subscribersByTopic.delete(topic);
      }
    }
  }

  getAll(): ReadonlySet<Subscriber> {
    return this.getByTopic('all');
  }

  countByAddress(address: string): number {
    return this.getByTopic(`address:${address}`).size;
  }

  getAudience(change: Change): ReadonlySet<Subscriber> {
    const topics = change.userIds.map(userId => `user:${userId}`);
    if (change.isPublic) {
      topics.push(change.type === 'listing' ? `listing:${change.id}` : 'all');
    }
    return new Set(topics.flatMap(topic => [...this.getByTopic(topic)]));
  }

  private getByTopic(topic: string): ReadonlySet<Subscriber> {
    return this.subscribersByTopic.get(topic) ?? NO_SUBSCRIBERS;
  }
}

function getTopics({address, userId, listingIds}: Subscriber): string[] {
  return [
    'all',
    `address:${address}`,
    ...(userId ? [`user:${userId}`] : []),
    ...listingIds.map(listingId => `listing:${listingId}`),
  ];
}
