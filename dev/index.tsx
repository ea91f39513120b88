import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { createStores } from "@/store/createStores";

import { filterLibraryWarning } from "./filterLibraryWarning";
import { PreviewFrame } from "./PreviewFrame";
import { createPreviewServices, previewViews } from "./previewServices";

filterLibraryWarning();

void createPreviewServices().then((services) => {
  // The UI benchmark times the launch from here, after the sample data has been generated.
  performance.mark("app-start");
  const stores = createStores(services);
  registerRootComponent(() => (
    <PreviewFrame>
      <App stores={stores} views={previewViews} />
    </PreviewFrame>
  ));
});
