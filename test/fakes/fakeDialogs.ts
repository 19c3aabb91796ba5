import type { DialogRequest, Dialogs } from '@/device/dialogs';

export class FakeDialogs implements Dialogs {
  /** The dialog that is waiting for an answer. */
  openDialog: DialogRequest<unknown> | null = null;
  private resolveChoice: (label: string) => void = () => {};

  requestChoice<const Value>(request: DialogRequest<Value>): Promise<Value | null> {
    this.openDialog = request;
    return new Promise((resolve) => {
      this.resolveChoice = (label) =>
        resolve(request.choices.find((choice) => choice.label === label)?.value ?? null);
    });
  }

  pressButton(label: string): void {
    if (!this.openDialog) throw new Error(`Cannot press "${label}": no dialog is open.`);
    const labels = [
      this.openDialog.cancelLabel,
      ...this.openDialog.choices.map((choice) => choice.label),
    ];
    if (!labels.includes(label))
      throw new Error(`Expected label "${label}" to be one of: ${labels.join(', ')}.`);
    this.openDialog = null;
    this.resolveChoice(label);
  }
}
