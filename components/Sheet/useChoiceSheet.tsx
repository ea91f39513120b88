import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/IconTile";
import { ListItem } from "@/components/ListItem";
import { PressableOpacity } from "@/components/PressableOpacity";
import { RadioMark } from "@/components/RadioMark";
import type { IconName } from "@/constants/icons";

import { useOpenSheet } from "./useOpenSheet";

export type Choice<Value> = {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
  /** A picture to show in place of an icon. */
  leading?: ReactNode;
  /** If defined, the choice is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
};

export type ChoiceRequest<Value> = { title: string; message?: string; choices: Choice<Value>[] };
type OpenChoiceSheet = <Value>(request: ChoiceRequest<Value>) => Promise<Value | undefined>;
type ChoiceRowProps = { choice: Choice<unknown>; onPress(): void };

/** Returns a function that resolves to the chosen value, or to undefined if the sheet is closed. */
export function useChoiceSheet(): OpenChoiceSheet {
  const openSheet = useOpenSheet();
  return <Value,>({ title, message, choices }: ChoiceRequest<Value>) =>
    openSheet<Value>(title, (close) => (
      <>
        {message !== undefined && <AppText color="textMuted">{message}</AppText>}
        {choices.map((choice, index) => (
          <ChoiceRow key={index} choice={choice} onPress={() => close(choice.value)} />
        ))}
      </>
    ));
}

function ChoiceRow({ choice, onPress }: ChoiceRowProps): ReactElement {
  const { label, subtitle, icon, leading, isSelected, isDestructive } = choice;
  return (
    <PressableOpacity
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={subtitle}
      onPress={onPress}
    >
      <ListItem
        leading={
          icon ? <IconTile icon={icon} color={isDestructive ? "danger" : "primary"} /> : leading
        }
        title={label}
        titleColor={isDestructive ? "danger" : "text"}
        subtitle={subtitle}
        trailing={isSelected && <RadioMark isSelected />}
      />
    </PressableOpacity>
  );
}
