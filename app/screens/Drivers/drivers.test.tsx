import { fireEvent, screen } from "@testing-library/react-native";

import { buildTrip } from "@/test/builders";
import { fillField, openMenuCard, pressButton, startDrive } from "@/test/interactions";
import { createPickedPhoto, createStoresWithPhoto } from "@/test/photos";
import { mountApp, renderApp, restartApp } from "@/test/renderApp";

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function listShownPhotoUris() {
  return screen
    .queryAllByTestId("driver-photo", INCLUDE_HIDDEN)
    .map((image) => image.props.source[0].uri);
}

async function chooseRowAction(label) {
  await openMenuCard("Drivers");
  await pressButton("Actions for Léa Martin");
  await pressButton(label);
}

async function pickFrom(services, sourceLabel, result) {
  services.photoPicker.result = result;
  await pressButton(/^(Add|Change) photo$/);
  await pressButton(sourceLabel);
}

function pickFromGallery(services, options) {
  return pickFrom(services, "Choose from gallery", {
    status: "picked",
    photo: createPickedPhoto(services, options),
  });
}

describe("choosing a photo", () => {
  test("shows it in the header once the first driver is saved", async () => {
    const { services } = await mountApp();
    await fillField("Name", "Léa");
    await pickFromGallery(services);
    await pressButton("Use photo");

    await pressButton("Get started");

    expect(listShownPhotoUris()).toEqual([
      expect.stringMatching(/^file:\/\/\/documents\/photos\//),
    ]);
  });

  test.each([
    ["cameraDenied", "The camera was not allowed"],
    ["noCamera", "No camera found"],
  ])("explains %s and offers the gallery", async (status, title) => {
    const { services } = await mountApp();

    await pickFrom(services, "Take a photo", { status });

    expect(screen.getByLabelText(title)).toHaveTextContent(/Choose from gallery/);
  });

  test("offers the settings after a permanent denial", async () => {
    const { services } = await mountApp();
    await pickFrom(services, "Take a photo", { status: "cameraBlocked" });

    await pressButton("Open settings");

    expect(services.systemSettings.openedPages).toEqual(["app"]);
  });

  test("returns to the form if the picker is cancelled", async () => {
    const { services } = await mountApp();

    await pickFrom(services, "Take a photo", { status: "cancelled" });

    expect(screen.getByRole("button", { name: "Add photo" })).toBeVisible();
  });

  test.each([
    [{ content: "damaged" }, "That photo could not be opened"],
    [{ byteCount: 101e6 }, "That photo is too large"],
  ])("explains a file with %j", async (options, title) => {
    const { services } = await mountApp();

    await pickFromGallery(services, options);

    expect(screen.getByText(title)).toBeVisible();
  });

  test("keeps the editor open if the avatar cannot be written", async () => {
    const { services } = await mountApp();
    await pickFromGallery(services);
    services.imageEditor.isTransformFailing = true;

    await pressButton("Use photo");

    expect(screen.getByRole("alert")).toHaveTextContent(/The photo could not be prepared/);
  });

  test("changes nothing if the form is discarded", async () => {
    const { services, driver } = await createStoresWithPhoto();
    const { stores } = await mountApp(services);
    await chooseRowAction("Edit");
    await pickFromGallery(services);
    await pressButton("Use photo");

    await pressButton("Back");
    await pressButton("Discard changes");

    expect(stores.tripLog.getState().drivers).toEqual([driver]);
  });

  test.each([
    ["the first driver", () => mountApp()],
    ["a stored driver", () => renderApp().finally(() => chooseRowAction("Edit"))],
  ])("survives the app being destroyed while the camera is open for %s", async (_, openForm) => {
    const { services } = await openForm();
    await fillField("Name", "Léa Dubois");
    await pickFrom(services, "Take a photo", new Promise(() => {}));

    services.photoPicker.pendingPhoto = createPickedPhoto(services);
    const { stores } = await restartApp(services);
    await pressButton("Use photo");
    await pressButton(/^(Get started|Save driver)$/);

    expect(stores.tripLog.getState().drivers).toMatchObject([
      { name: "Léa Dubois", photoUri: expect.any(String) },
    ]);
  });
});

describe("a stored photo", () => {
  test("is found after the document directory has moved", async () => {
    const { services } = await createStoresWithPhoto();
    services.photoStorage.documentDirectory = "file:///moved/";

    await mountApp(services);

    expect(listShownPhotoUris()).toEqual([expect.stringContaining("file:///moved/photos/")]);
  });

  test("is replaced by initials if its file is missing", async () => {
    const { services } = await createStoresWithPhoto();
    services.photoStorage.files.clear();

    await mountApp(services);

    expect(screen.getByText("LM", INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test("is replaced by initials if its file is unreadable", async () => {
    await mountApp((await createStoresWithPhoto()).services);

    fireEvent(screen.getByTestId("driver-photo", INCLUDE_HIDDEN), "error", {
      nativeEvent: { error: "Decoding failed" },
    });

    expect(screen.getByText("LM", INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test("disappears everywhere when it is removed", async () => {
    await mountApp((await createStoresWithPhoto()).services);
    await chooseRowAction("Edit");

    await pressButton("Change photo");
    await pressButton("Remove photo");
    await pressButton("Save driver");

    expect(listShownPhotoUris()).toEqual([]);
  });
});

describe("the driver list", () => {
  test("duplicates a driver without trips", async () => {
    await renderApp({ trips: [buildTrip()] });

    await chooseRowAction("Duplicate");

    expect(screen.getByText("0.0 of 3,000 km")).toBeVisible();
  });

  test("confirms a deletion with the trip count and distance", async () => {
    await renderApp({ trips: [buildTrip(), buildTrip()] });

    await chooseRowAction("Delete");

    expect(screen.getByText(/2 trips \(20\.0 km\)/)).toBeVisible();
  });

  test("returns to first launch after the last driver is deleted", async () => {
    await renderApp();
    await chooseRowAction("Delete");

    await pressButton("Delete driver");

    expect(screen.getByText("Add your first driver")).toBeVisible();
  });

  test("refuses to delete a driver with an unsaved recording", async () => {
    const { services } = await renderApp();
    await startDrive(services, 0.2);

    await chooseRowAction("Delete");

    expect(screen.getByText(/has a drive that is not saved/)).toBeVisible();
  });
});
