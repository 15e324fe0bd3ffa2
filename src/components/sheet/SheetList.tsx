import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

type SheetListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList that scrolls together with the enclosing sheet. */
export function SheetList<Item>(listProps: SheetListProps<Item>) {
  const SheetScrollView = useBottomSheetScrollableCreator();
  const { height } = useWindowDimensions();

  // The sheet's content has no height on its first layout, and an unbounded list mounts every row.
  return (
    <View style={[styles.container, { maxHeight: height }]}>
      <FlashList
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
        renderScrollComponent={SheetScrollView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
