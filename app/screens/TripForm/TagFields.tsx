import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Chip } from "@/components/Chip";
import { CircleButton } from "@/components/CircleButton";
import { ChipGroup } from "@/components/Form/ChipGroup";
import { FormTextField } from "@/components/Form/FormTextField";
import { Section } from "@/components/Section";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores, useTripLog } from "@/context/StoresContext";
import { appendUnique, toggleValue } from "@/domain/collections";
import { tagNameSchema } from "@/domain/forms/tagForm";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { findOrCreateTag } from "@/store/tags";

import type { TripFieldsProps } from "./useTripForm";

export function TagFields({ form }: TripFieldsProps): ReactElement {
  const stores = useStores();
  const tags = useTripLog((log) => log.tags);
  const { value, onChange } = useController({ control: form.control, name: "tagIds" }).field;

  const addTag = useAsyncAction(async () => {
    if (!(await form.trigger("newTagName"))) return;
    const name = tagNameSchema.parse(form.getValues("newTagName"));
    if (name === "") return form.setFocus("newTagName");
    const tag = await findOrCreateTag(stores, name);
    onChange(appendUnique(value, tag.id));
    form.resetField("newTagName");
  }, `The tag could not be saved. ${STORAGE_ADVICE}`);

  return (
    <Section title="Tags">
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map((tag) => (
            <Chip
              key={tag.id}
              label={tag.name}
              icon={value.includes(tag.id) ? "check" : "tag-outline"}
              isSelected={value.includes(tag.id)}
              onPress={() => onChange(toggleValue(value, tag.id))}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        control={form.control}
        name="newTagName"
        label="New tag"
        autoCapitalize="none"
        returnKeyType="done"
        trailing={<CircleButton icon="plus" label="Add tag" color="primary" onPress={addTag.run} />}
        onSubmitEditing={() => addTag.run()}
      />
    </Section>
  );
}
