import { z } from "zod";

import { MAX_NAME_LENGTH } from "../schemas";
import { createTextSchema } from "./fields";

const MAX_PLATE_LENGTH = 20;

export const vehicleFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter a name for the vehicle."),
  plate: createTextSchema(MAX_PLATE_LENGTH).transform((plate) => plate || null),
  colour: z.string(),
});
