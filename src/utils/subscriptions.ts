export type Unsubscribe = () => void;

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
