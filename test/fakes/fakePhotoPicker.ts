import type { PhotoPicker } from '@/device/photoPicker';

export class FakePhotoPicker implements PhotoPicker {
  isCameraAllowed = true;
  /** The result of the camera and of the library; an empty list cancels the pick. */
  urisToPick = ['file:///picked/receipt.heic'];
  pendingUris: string[] = [];

  async requestCameraPermission(): Promise<boolean> {
    return this.isCameraAllowed;
  }

  async takePhoto(): Promise<string[]> {
    if (!this.isCameraAllowed) throw new Error('takePhoto requires the camera permission.');
    return this.urisToPick.slice(0, 1);
  }

  async pickFromLibrary(selectionLimit: number): Promise<string[]> {
    return this.urisToPick.slice(0, selectionLimit);
  }

  async getPendingUris(): Promise<string[]> {
    return this.pendingUris.splice(0);
  }
}
