import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { ActionButton } from "@/components/ActionButton";
import { FactTable } from "@/components/FactTable";
import { FormTextField } from "@/components/Form/FormTextField";
import { useDiscardGuard } from "@/components/Form/useDiscardGuard";
import { NoticeCard } from "@/components/NoticeCard";
import { FormBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { Section } from "@/components/Section";
import { useServices } from "@/context/StoresContext";
import { bugReportFormSchema } from "@/domain/forms/bugReportForm";
import { useAsyncAction } from "@/hooks/useAsyncAction";

export function BugReportScreen(): ReactElement {
  const { deviceInfo, fileTransfer } = useServices();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(bugReportFormSchema),
    defaultValues: { description: "" },
  });
  useDiscardGuard(formState.isDirty, "Your report has not been shared.");
  const attachments = [
    ["App version", deviceInfo.appVersion],
    ["Device", deviceInfo.deviceModel],
    ["System", deviceInfo.systemVersion],
  ];

  const share = useAsyncAction(
    handleSubmit(async ({ description }) => {
      const details = attachments.map((row) => row.join(": ")).join("\n");
      await fileTransfer.shareFile({
        name: "kilopost-bug-report.txt",
        mimeType: "text/plain",
        writeContent: async (appendText) => appendText(`${description}\n\n${details}\n`),
      });
      // The text stays, because the share sheet may have been cancelled.
      reset({ description });
    }),
    "The report could not be shared. Try again.",
  );

  return (
    <StackScreen
      title="Report a bug"
      footer={
        <ActionButton
          label="Share report"
          icon="export-variant"
          isBusy={share.isRunning}
          onPress={share.run}
        />
      }
    >
      <FormBody>
        <FormTextField
          control={control}
          name="description"
          label="What went wrong?"
          hint="Say what you did, what you expected and what happened instead."
          multiline
        />
        <Section title="Attached to your report">
          <FactTable rows={attachments} />
          <NoticeCard
            icon="shield-lock-outline"
            color="primary"
            title="Nothing else is attached"
            message="No names, places or routes. You choose where the report goes."
          />
        </Section>
      </FormBody>
    </StackScreen>
  );
}
