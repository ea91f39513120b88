import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import { CircleButton } from "@/components/CircleButton";
import { AppTextInput } from "@/components/Form/AppTextInput";
import { Icon } from "@/components/Icon";
import { SIZE, SPACING } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/textStyles";
import { useTripLog } from "@/context/StoresContext";
import { describeTripTotals } from "@/domain/tripText";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import type { TripSearch } from "./useTripSearch";

export function SearchControls({ search }: { search: TripSearch }): ReactElement {
  const tags = useTripLog((log) => log.tags);
  const resultText = `Found ${describeTripTotals(search.matches)}`;
  useAnnouncement(search.isFiltering ? resultText : undefined);
  return (
    <View style={styles.controls}>
      <Card style={styles.field}>
        <Icon name="magnify" color="textMuted" />
        <AppTextInput
          aria-label="Search trips"
          placeholder="Search places, notes, tags"
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={search.query}
          style={styles.input}
          onFocus={search.prepareIndex}
          onChangeText={search.setQuery}
        />
        {search.query !== "" && (
          <CircleButton
            icon="close-circle"
            label="Clear search text"
            color="textMuted"
            onPress={() => search.setQuery("")}
          />
        )}
      </Card>
      {tags.length > 0 && (
        <ChipScroller>
          <Chip label="All" isSelected={search.tagIds.length === 0} onPress={search.clearTags} />
          {tags.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={search.tagIds.includes(id)}
              onPress={() => search.toggleTag(id)}
            />
          ))}
        </ChipScroller>
      )}
      {search.isFiltering && search.matches.length > 0 && (
        <AppText variant="small" weight={600} color="primary" style={styles.result}>
          {resultText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingVertical: 0,
    paddingRight: 0,
  },
  input: { flex: 1, minHeight: SIZE.touchTarget, fontFamily: FONT_FAMILIES[400] },
  result: { marginHorizontal: SPACING.lg },
});
