import type { PhotoPicker, PhotoPickResult, PickedPhoto } from "@/services/photoPicker";

export class FakePhotoPicker implements PhotoPicker {
  /** A promise that never settles simulates an app that is destroyed while the picker is open. */
  result: PhotoPickResult | Promise<PhotoPickResult> = { status: "cancelled" };
  pendingPhoto: PickedPhoto | null = null;

  async pickPhoto(): Promise<PhotoPickResult> {
    return this.result;
  }

  async takePendingPhoto(): Promise<PickedPhoto | null> {
    const photo = this.pendingPhoto;
    this.pendingPhoto = null;
    return photo;
  }
}
