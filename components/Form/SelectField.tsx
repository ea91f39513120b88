import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import type { IconName } from "@/constants/icons";

import { FieldFrame } from "./FieldFrame";

type SelectFieldProps = {
  label: string;
  value: string;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  isInvalid?: boolean;
  onPress(): void;
};

/** A field that opens a sheet or a picker. */
export function SelectField(props: SelectFieldProps): ReactElement {
  const { label, value, icon, leading, trailingIcon = "chevron-down", isInvalid, onPress } = props;
  return (
    <PressableOpacity aria-label={`${label}: ${value}`} onPress={onPress}>
      <FieldFrame
        label={label}
        icon={icon}
        leading={leading}
        isInvalid={isInvalid}
        trailing={<Icon name={trailingIcon} color="textMuted" size={20} />}
      >
        <AppText weight={500} numberOfLines={2}>
          {value}
        </AppText>
      </FieldFrame>
    </PressableOpacity>
  );
}
