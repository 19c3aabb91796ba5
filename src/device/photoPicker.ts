/** Each pick resolves to temporary source URIs; to none if the user cancels. */
export interface PhotoPicker {
  /** Prompts if the system allows it, and resolves to whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<string[]>;
  pickFromLibrary(selectionLimit: number): Promise<string[]>;
  /** Resolves to the result of a pick during which Android destroyed the activity. */
  getPendingUris(): Promise<string[]>;
}
