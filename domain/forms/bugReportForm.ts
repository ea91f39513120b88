import { z } from "zod";

import { createTextSchema } from "./fields";

const MAX_DESCRIPTION_LENGTH = 5000;

export const bugReportFormSchema = z.object({
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1, "Describe what went wrong."),
});
