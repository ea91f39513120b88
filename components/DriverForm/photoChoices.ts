import type { Choice, ChoiceRequest } from "@/components/Sheet/useChoiceSheet";
import { MAX_PHOTO_FILE_MB } from "@/domain/photo/files";

export type PhotoAction = "camera" | "gallery" | "adjust" | "remove" | "settings";
export type PhotoProblem =
  "cameraDenied" | "cameraBlocked" | "noCamera" | "tooLarge" | "unreadable";

const CAMERA: Choice<PhotoAction> = {
  value: "camera",
  label: "Take a photo",
  icon: "camera-outline",
};
const GALLERY: Choice<PhotoAction> = {
  value: "gallery",
  label: "Choose from gallery",
  icon: "image-outline",
};
const ADJUST: Choice<PhotoAction> = {
  value: "adjust",
  label: "Adjust current photo",
  icon: "crop",
};
const SETTINGS: Choice<PhotoAction> = {
  value: "settings",
  label: "Open settings",
  icon: "cog-outline",
};
const REMOVE: Choice<PhotoAction> = {
  value: "remove",
  label: "Remove photo",
  icon: "trash-can-outline",
  isDestructive: true,
};

export function buildSourceSheet(hasPhoto: boolean): ChoiceRequest<PhotoAction> {
  return {
    title: "Driver photo",
    choices: hasPhoto ? [CAMERA, GALLERY, ADJUST, REMOVE] : [CAMERA, GALLERY],
  };
}

export const PROBLEM_SHEETS: Record<PhotoProblem, ChoiceRequest<PhotoAction>> = {
  cameraDenied: {
    title: "The camera was not allowed",
    message: "Kilopost uses the camera only to take the driver’s photo, which stays on this phone.",
    choices: [{ ...CAMERA, label: "Ask me again" }, GALLERY],
  },
  cameraBlocked: {
    title: "Camera access is off",
    message:
      "Kilopost uses the camera only to take the driver’s photo. You can allow it in settings.",
    choices: [SETTINGS, GALLERY],
  },
  noCamera: {
    title: "No camera found",
    message: "This phone has no camera that Kilopost can open.",
    choices: [GALLERY],
  },
  tooLarge: {
    title: "That photo is too large",
    message: `Choose a file of ${MAX_PHOTO_FILE_MB} MB or less. Nothing has been changed.`,
    choices: [GALLERY, CAMERA],
  },
  unreadable: {
    title: "That photo could not be opened",
    message:
      "The file is damaged, or is not a picture that this phone can read. Nothing has been changed.",
    choices: [GALLERY, CAMERA],
  },
};
