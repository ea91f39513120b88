export type PhotoSource = "camera" | "gallery";

/** A temporary file that can be HEIC and can contain GPS metadata. */
export type PickedPhoto = { uri: string; mimeType: string | null; byteCount: number | null };

export type PhotoPickResult =
  | { status: "picked"; photo: PickedPhoto }
  | { status: "cancelled" | "cameraDenied" | "cameraBlocked" | "noCamera" };

export type PhotoPicker = {
  /** Requests the camera permission if `source` is "camera". The gallery needs none. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Resolves to the photo that was picked after Android destroyed the app, if there is one. */
  takePendingPhoto(): Promise<PickedPhoto | null>;
};
