import { SECOND } from "@shared/time";
import { BACKEND_PORT, LEDGER_PORT } from "./faults";
import { DEMO } from "./logins";
import { demoWorld } from "./world/demo";
import { serve } from "./world/serve";

serve(demoWorld(), {
  closeEvery: 2 * SECOND,
  nodePort: LEDGER_PORT,
  backendPort: BACKEND_PORT,
  host: process.env.DEV_HOST,
}).then(
  ({ node, backend }) => {
    console.log(`Stand-in ledger ${node.url}, backend ${backend.url}`);
    console.log(`Open http://localhost:8081 (demo wallet passcode: ${DEMO.passcode})`);
  },
  (error: Error) => {
    console.error(`The stand-ins cannot start: ${error.message}`);
    process.exit(1);
  },
);
