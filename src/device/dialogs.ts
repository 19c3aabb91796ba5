interface DialogChoice<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message: string;
  /** At most two, because Android shows three buttons including Cancel. */
  choices: [DialogChoice<Value>] | [DialogChoice<Value>, DialogChoice<Value>];
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves to the `value` of the selected choice, or to `null` on cancel. */
  requestChoice<const Value>(request: DialogRequest<Value>): Promise<Value | null>;
}
