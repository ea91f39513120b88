import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { createStores } from "@/store/createStores";

import { filterLibraryWarning } from "./filterLibraryWarning";
import { PreviewFrame } from "./PreviewFrame";
import { createPreviewServices, previewViews } from "./previewServices";

filterLibraryWarning();

void createPreviewServices().then((services) => {
  const stores = createStores(services);
  registerRootComponent(() => (
    <PreviewFrame>
      <App stores={stores} views={previewViews} />
    </PreviewFrame>
  ));
});
