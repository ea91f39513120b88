import type { ReactElement } from "react";

import { Icon } from "@/components/Icon";

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  if (isSelected) return <Icon name="check-circle" color="primary" size={24} />;
  return <Icon name="circle-outline" color="borderStrong" size={24} />;
}
