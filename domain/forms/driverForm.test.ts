import { buildDriverFormInput, driverFormSchema } from "./driverForm";

function parseForm(fields) {
  return driverFormSchema.safeParse({ ...buildDriverFormInput(undefined), name: "Léa", ...fields });
}

test.each(["3000", "3 000", "3,000", "3.000", "3'000", "3\u202f000", " 3000 km ", "3,000.0"])(
  "reads the goal %j as 3000",
  (goalKm) => {
    expect(parseForm({ goalKm }).data.goalKm).toBe(3000);
  },
);

test.each([
  [{ goalKm: "" }, "Enter a goal from 1 to 100,000 km."],
  [{ goalKm: "0" }, "Enter a goal from 1 to 100,000 km."],
  [{ goalKm: "100001" }, "Enter a goal from 1 to 100,000 km."],
  [{ goalKm: "30,5" }, "Enter the goal in whole kilometres."],
  [{ name: "   " }, "Enter the driver’s name."],
  [{ name: "a".repeat(41) }, "Use 40 characters or fewer."],
])("rejects %j", (fields, expectedMessage) => {
  expect(parseForm(fields).error.issues[0].message).toBe(expectedMessage);
});
