type CallPredicate = (method: string, target: string) => boolean;

/** Makes calls of the fake storage and the fake file store fail. */
export class FaultInjector {
  /** Each call so far, as "method target". */
  readonly calls: string[] = [];
  private shouldFail: CallPredicate = () => false;

  /** Fails each call that matches `predicate`. */
  failWhen(predicate: CallPredicate): void {
    this.shouldFail = predicate;
  }

  failMethod(failingMethod: string): void {
    this.failWhen((method) => method === failingMethod);
  }

  /** Fails only the call at `callIndex`, counted from now. */
  failAtCall(callIndex: number): void {
    const failingCallCount = this.calls.length + callIndex + 1;
    this.failWhen(() => this.calls.length === failingCallCount);
  }

  /** Simulates a crash: fails the call at `callIndex`, counted from now, and every later call. */
  crashAtCall(callIndex: number): void {
    const failingCallCount = this.calls.length + callIndex + 1;
    this.failWhen(() => this.calls.length >= failingCallCount);
  }

  clearFaults(): void {
    this.failWhen(() => false);
  }

  /** A fake awaits this before each operation, which also makes the operation asynchronous. */
  async recordCall(method: string, target = ''): Promise<void> {
    this.calls.push(`${method} ${target}`);
    if (this.shouldFail(method, target))
      throw new InjectedError(`Injected failure: ${method} ${target}`);
  }
}

export class InjectedError extends Error {}
