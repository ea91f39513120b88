import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { ScreenProps } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { FormTextField } from "@/components/Form/FormTextField";
import { useDiscardGuard } from "@/components/Form/useDiscardGuard";
import { FormBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores, useTripLog } from "@/context/StoresContext";
import { findById } from "@/domain/collections";
import { createTagFormSchema } from "@/domain/forms/tagForm";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { findOrCreateTag, renameTag } from "@/store/tags";

export function TagFormScreen({ route }: ScreenProps<"TagForm">): ReactElement {
  const stores = useStores();
  const tags = useTripLog((log) => log.tags);
  const tag = findById(tags, route.params.tagId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createTagFormSchema(tags.filter((other) => other !== tag))),
    defaultValues: { name: tag?.name ?? "" },
  });
  const closeScreen = useDiscardGuard(formState.isDirty);

  const save = useAsyncAction(
    handleSubmit(async ({ name }) => {
      await (tag ? renameTag(stores, tag.id, name) : findOrCreateTag(stores, name));
      closeScreen();
    }),
    `The tag could not be saved. ${STORAGE_ADVICE}`,
  );

  return (
    <StackScreen
      title={tag ? "Rename tag" : "Add tag"}
      footer={<ActionButton label="Save tag" isBusy={save.isRunning} onPress={save.run} />}
    >
      <FormBody>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          icon="tag-outline"
          hint={
            tag
              ? "The new name shows on every trip with this tag."
              : "For example “school” or “holiday”."
          }
          autoFocus
          autoCapitalize="none"
          returnKeyType="done"
          onSubmitEditing={() => save.run()}
        />
      </FormBody>
    </StackScreen>
  );
}
