import { createRoot } from "react-dom/client";

import { App } from "../src/app/App";
import { createBrowserServices } from "./browserServices";
import { emulatePhone } from "./emulatePhone";

const root = document.getElementById("root");
if (root === null) {
  throw new Error('index.html has no element with the id "root"');
}

emulatePhone(root);
createRoot(root).render(<App services={createBrowserServices()} />);
